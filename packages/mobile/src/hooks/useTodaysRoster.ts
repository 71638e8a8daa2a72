import { useRosterQuery } from '../state/links/linkQueries';
import { useQuarterHour } from './useToday';

export const useTodaysRoster = (options?: { skip: boolean }) => useRosterQuery(useQuarterHour(), options);
