export type Unsubscribe = () => void;

/** State that lives outside React, such as the recorder's, and is mirrored into the store. */
export interface Observable<T> {
    get(): T;
    subscribe(listener: (value: T) => void): Unsubscribe;
}

export class Emitter<T = void> {
    private readonly listeners = new Set<(value: T) => void>();

    subscribe(listener: (value: T) => void): Unsubscribe {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    }

    emit(value: T): void {
        for (const listener of this.listeners) listener(value);
    }
}

export class ObservableValue<T> extends Emitter<T> implements Observable<T> {
    constructor(private value: T) {
        super();
    }

    get(): T {
        return this.value;
    }

    set(value: T): void {
        if (value === this.value) return;
        this.value = value;
        this.emit(value);
    }
}
