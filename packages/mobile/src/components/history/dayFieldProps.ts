/** Days are 'YYYY-MM-DD'. */
export interface DayFieldProps {
    label: string;
    value?: string;
    min?: string;
    max?: string;
    onChange(day: string | undefined): void;
}
