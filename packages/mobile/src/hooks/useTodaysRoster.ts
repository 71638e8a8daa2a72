import { useRosterQuery } from '../state/links/linkQueries';
import { useToday } from './useToday';

export const useTodaysRoster = (options?: { skip: boolean }) => useRosterQuery(useToday(), options);
