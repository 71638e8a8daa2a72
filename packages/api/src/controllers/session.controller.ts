import { noteSchema, sessionEditSchema, sessionListSchema } from '@cricket/shared/contract';
import { Semaphore } from 'async-mutex';
import type { Request, Response } from 'express';
import { HttpError } from '../errors';
import { callerOf } from '../middleware/auth';
import { parse, parseUpload } from '../middleware/validation';
import type { Context } from '../services/context';
import { listNotes, saveNote } from '../services/note.service';
import { deleteSession, editSession, getSessionJson } from '../services/session.service';
import { listSessions } from '../services/sessionList.service';
import { uploadSession } from '../services/upload.service';
import { pathId } from './pathId';

export function sessionController(context: Context) {
    // The embedded database serves in order of arrival, so a squad's uploads wait here, and not ahead of other requests.
    const uploads = new Semaphore(context.config.database.kind === 'postgres' ? 8 : 2);
    return {
        async upload(req: Request, res: Response) {
            const { created, session } = await uploads.runExclusive(async () =>
                uploadSession(context, callerOf(res).userId, await parseUpload(req.body))
            );
            res.status(created ? 201 : 200);
            if (session) res.json(session);
            else res.end();
        },

        async list(req: Request, res: Response) {
            res.json(await listSessions(context, callerOf(res).userId, parse(sessionListSchema, req.query)));
        },

        async get(req: Request, res: Response) {
            res.type('json').send(await getSessionJson(context, callerOf(res).userId, pathId(req)));
        },

        async edit(req: Request, res: Response) {
            res.json(await editSession(context, callerOf(res).userId, pathId(req), parse(sessionEditSchema, req.body)));
        },

        async remove(req: Request, res: Response) {
            await deleteSession(context, callerOf(res).userId, pathId(req));
            res.status(204).end();
        },

        async listNotes(req: Request, res: Response) {
            res.json({ items: await listNotes(context, callerOf(res).userId, pathId(req)) });
        },

        async addNote(req: Request, res: Response) {
            const { created, note } = await saveNote(context, callerOf(res).userId, pathId(req), parse(noteSchema, req.body));
            if (!note) throw new HttpError('deleted', 'That note was removed');
            res.status(created ? 201 : 200).json(note);
        },
    };
}
