/** A phone's app store installs and updates the app, and its storage is lasting. */
export function connectWebApp(): void {}
