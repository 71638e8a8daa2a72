/** Lets the user pick a CSV file and gives its text, or null if they cancel. Only the web app has a file chooser. */
export const chooseRecording: (() => Promise<string | null>) | null = null;
