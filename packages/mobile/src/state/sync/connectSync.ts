import type { Dispatch } from '@reduxjs/toolkit';

export function connectSync(_dispatch: Dispatch): void {}
