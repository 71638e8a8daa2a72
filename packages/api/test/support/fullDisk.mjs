// Loaded into a server, this fails the embedded database's writes while the file named by DISK_IS_FULL exists.
import fs from 'node:fs';

const { writeSync } = fs;
const STDERR = 2;

fs.writeSync = (fd, ...rest) => {
    if (fd > STDERR && fs.existsSync(process.env.DISK_IS_FULL)) throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
    return writeSync(fd, ...rest);
};
