import type { Dispatch } from '@reduxjs/toolkit';

export function connectAccount(_dispatch: Dispatch): void {}
