// Uploading and fetching pictures.
import { Router } from 'express';
import multer from 'multer';

import { MAX_UPLOAD_MEGABYTES } from '../../core/account/mediaLimits.js';
import { field, limit, param, query, respond, signedIn, validate } from '../middleware/index.js';
import { Refusal } from '../Refusal.js';
import { findVisibleMedia, storeMedia } from '../services/media/index.js';
import { mediaFileName, SIZES } from '../services/media/mediaFiles.js';

const parseUpload = multer({
  limits: { fileSize: MAX_UPLOAD_MEGABYTES * 2 ** 20, files: 1, fields: 5, fieldSize: 1024 },
}).single('file');

const receiveFile = (req, res, next) =>
  parseUpload(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      next(new Refusal(413, 'account.pictureTooHeavy', { megabytes: MAX_UPLOAD_MEGABYTES }));
    } else if (error || !req.file) {
      next(new Refusal(400, 'account.invalidField', { field: 'file' }));
    } else {
      next();
    }
  });

export function mediaRoutes(context) {
  const router = Router();

  // A repeated upload leaves a picture that nothing uses, which the sweep removes.
  router.post(
    '/media',
    signedIn,
    limit(context, { name: 'uploads', max: 1000, minutes: 60 }),
    receiveFile,
    respond((ctx, { user, file }) => storeMedia(ctx, user.id, file.buffer)),
  );

  router.get(
    '/media/:mediaId',
    validate(field.id(param('mediaId')), field.oneOf(query('size').optional(), SIZES)),
    async ({ user, input }, res) => {
      const media = await findVisibleMedia(context, input.mediaId, user);
      res.vary('Authorization').sendFile(mediaFileName(media.id, input.size), {
        root: context.settings.mediaFolder,
        headers: { 'Content-Type': media.type, 'Cache-Control': 'private, max-age=86400' },
      });
    },
  );

  return router;
}
