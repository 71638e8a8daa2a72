import type { Dispatch } from '@reduxjs/toolkit';

export function connectHistoryFilters(_dispatch: Dispatch): void {}
