export function chooseRecording(): Promise<string | null> {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.csv,text/csv', hidden: true });
        const finish = () => {
            input.remove();
            resolve(input.files?.[0]?.text() ?? null);
        };
        input.addEventListener('change', finish);
        input.addEventListener('cancel', finish);
        document.body.append(input);
        input.click();
    });
}
