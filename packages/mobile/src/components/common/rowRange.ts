export interface RowRange {
    first: number;
    /** One past the last. */
    end: number;
    /** The height of the rows before the first. */
    above: number;
}

/** The rows that lie between two distances from a list's top: the last alone, if all lie above. `guess` is for a row never measured. */
export function rowsBetween(top: number, bottom: number, count: number, heights: readonly number[], guess: number): RowRange {
    const heightOf = (index: number) => heights[index] ?? guess;
    let [first, above] = [0, 0];
    while (first < count - 1 && above + heightOf(first) <= top) above += heightOf(first++);
    let end = first;
    for (let reach = above; end < count && reach < bottom;) reach += heightOf(end++);
    return { first, end, above };
}
