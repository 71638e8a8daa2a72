import type { Dispatch } from '@reduxjs/toolkit';

export function connectRecording(_dispatch: Dispatch): void {}
