// Reads a list of players as it is pasted from a chat, a team sheet or a spreadsheet. The coach checks the result before it is saved.
import { cleanText, plainText, searchKey } from '@cricket/shared/contract';
import moment from 'moment';
import { birthMonthText, readBirthMonth } from '../profile/birthMonth';

interface ListedPlayer {
    displayName: string;
    /** As the form shows it. One that makes no sense stays as it was written, for the form to refuse. */
    birthMonth: string;
}

export interface TeamSheet {
    players: ListedPlayer[];
    /** Lines that hold no name, such as titles. */
    skipped: string[];
    /** Names that the squad, or an earlier line, already has. */
    repeated: string[];
}

const MONTH_NAME = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:[a-z]*(?:ary|ber)|ch|il|e|y|ust|t)?\\.?';
const DATE = new RegExp(
    `\\b(?:\\d{4}[-/]\\d\\d?(?:[-/]\\d\\d?)?|\\d\\d?[-/.]\\d\\d?[-/.]\\d\\d(?:\\d\\d)?|\\d\\d?[-/.]\\d{4}|(?:\\d\\d?(?:st|nd|rd|th)?[ -])?${MONTH_NAME}[ -](?:\\d\\d?, )?\\d{4}(?![-/]\\d))\\b`,
    'i'
);
/** The day comes first, as it does wherever cricket is played. */
const WHOLE_DATES = ['D M YYYY', 'D M YY', 'YYYY M D', 'YYYY M DD', 'D MMM YYYY', 'Do MMM YYYY', 'MMM D YYYY'];

const MONTH_FIRST = /\b(?:0?[1-9]|1[0-2])[-/.](?:1[3-9]|2\d|3[01])[-/.]\d\d/;
const EITHER_WAY = /^\d\d?[-/.]\d\d?[-/.]/;
/** How a spreadsheet writes a date that has lost its format. */
const DAY_COUNT = /(?<=[\t,;] ?)[2-4]\d{4}(?= ?(?:[\t,;]|$))/;

const NAME_COLUMN = /(?:^|[\t,;|])\W*(?:(?:first|full|player) )?name\W*[\t,;|]\W*\p{L}/iu;
const SENDER = /^\[[^\]]*\d:\d\d[^\]]*\][^:]*:/;
const BULLET = /^(?:[^\p{L}\p{N}]|\d{1,3}(?![\d\p{L}])|\d(?=\p{Lu}))+/u;
const ASIDES =
    /\([^)]*\)|\[[^\]]*\]|[^\s,;]+@[^\s,;]+|\+?\d[\d ]{7,}\d|\b(?:u|under )-?\d\d?s?\b|\b(?:dob|born)\b:?|[*†"“”]|(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\ufe0f)\u200d?|\u20e3/giu;
const TITLE =
    /\b(?:squad|team|teamsheet|xi|names?|surname|players|juniors|seniors|nets|training|club|cc|vs)\b|\S v \S|^(?:player|(?:mon|tues|wednes|thurs|fri|satur|sun)day)$/i;
const DETAIL =
    /^(?:c|vc|wk|capt(?:ain)?|keeper|wicket.?keeper|bat(?:ter|sman|ting)?|bowl(?:er|ing)?|all.?round(?:er)?|pace|spin(?:ner)?|left|right|yes|no)$/i;
const COLUMNS = /\t|\||\s[-–—]\s/;
const SEPARATORS = /[,;，、،]|\s(?:and|&)\s/;

function monthIn(date: string): string {
    const words = date
        .replace(/[\s/.,-]+/g, ' ')
        .replace(/\b0(?=\d )/g, '')
        .replace(/\b([a-z]{3})[a-z]+/i, '$1');
    const whole = words.split(' ').length === 3 && moment(words, WHOLE_DATES, true);
    const { birthMonth } = readBirthMonth(whole && whole.isValid() ? whole.format('M YYYY') : date);
    return birthMonth ? birthMonthText(birthMonth) : date;
}

const namesAmong = (cells: string[]) =>
    cells
        .map((cell) =>
            cleanText(cell.replace(/\s+/g, ' '))
                .replace(BULLET, '')
                .replace(/[\s:–—-]+$|(?<=\p{L}{3})[.!]$/u, '')
        )
        .filter((cell) => /\p{L}/u.test(cell) && !DETAIL.test(cell));

const isOneWord = (name = '') => /^\S+$/.test(name);

/** A row of a table names one player, perhaps in two columns. Any other line may list several. */
function namesIn(line: string, isRow: boolean, isOnlyLine: boolean): string[] {
    const names = namesAmong(line.split(COLUMNS).flatMap((cell) => cell.split(SEPARATORS)));
    const [first, second] = names;
    const isPair = names.length === 2 && !isOnlyLine && isOneWord(first) && !/\s(?:and|&)\s/.test(line);
    if (!isRow && !isPair && !COLUMNS.test(line)) return names;
    if (second && line.includes(`${first}, ${second}`) && isOneWord(first)) return [`${second} ${first}`];
    return isOneWord(first) && second ? [`${first} ${second}`] : names.slice(0, 1);
}

export function readTeamSheet(pasted: string, squadNames: string[]): TeamSheet {
    const sheet: TeamSheet = { players: [], skipped: [], repeated: [] };
    const inSquad = new Set(squadNames.map(searchKey));
    const listed = new Set<string>();
    const lines = pasted.split(/[\r\n\u2028]+/).filter((line) => /[\p{L}\p{N}]/u.test(line));
    // "Sam 3/2014, Alex 5/2013" is two rows.
    const rows = lines.flatMap((line) => (line.split(DATE).length > 2 && !COLUMNS.test(line) ? line.split(SEPARATORS) : [line]));

    // What stands above a table's headings is about the table.
    const headings = rows.findIndex((row) => NAME_COLUMN.test(row));
    // One date with its month first puts the others in doubt, so they too are left for the form to refuse.
    const isInDoubt = (date: string) => EITHER_WAY.test(date) && MONTH_FIRST.test(pasted);

    for (const [index, row] of rows.entries()) {
        const line = row.replace(SENDER, '');
        const date = DATE.exec(line.replace(/\p{Nd}/gu, plainText)) ?? DAY_COUNT.exec(line);
        const words = (date ? `${line.slice(0, date.index)},${line.slice(date.index + date[0].length)}` : line).replace(
            ASIDES,
            ' '
        );
        const [label, afterLabel] = words.split(/:(?!\d)(.*)/);
        const isLabelled = afterLabel !== undefined && !(date && !TITLE.test(label));
        const text = isLabelled ? afterLabel : words;
        const names =
            index < headings || TITLE.test(text.trim()) ? [] : namesIn(text, date !== null && !isLabelled, rows.length === 1);
        if (names.length === 0) sheet.skipped.push(row.trim().replace(/\s+/g, ' '));

        const written = date && !isLabelled ? date[0] : '';
        const birthMonth = isInDoubt(written) ? written : monthIn(written);
        for (const displayName of names) {
            const key = searchKey(displayName);
            if (inSquad.has(key) || listed.has(`${key} ${birthMonth}`)) sheet.repeated.push(displayName);
            else sheet.players.push({ displayName, birthMonth });
            listed.add(`${key} ${birthMonth}`);
        }
    }
    return sheet;
}
