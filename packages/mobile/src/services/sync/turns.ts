/** Puts a session that got no reply behind the others, in case the cause is the request itself, as when a proxy cuts off a large body. */
export class Turns {
    private readonly unanswered = new Set<string>();

    sendToBack(sessionId: string): void {
        this.unanswered.add(sessionId);
    }

    /** `find` gives the next work of the sessions that are not skipped, or null. */
    async next<Work>(find: (skippedIds: string[]) => Promise<Work | null>): Promise<Work | null> {
        const work = await find([...this.unanswered]);
        if (work || !this.unanswered.size) return work;
        this.unanswered.clear();
        return find([]);
    }
}
