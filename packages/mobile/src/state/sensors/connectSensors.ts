import type { Dispatch } from '@reduxjs/toolkit';

export function connectSensors(_dispatch: Dispatch): void {}
