// What members send to the operator, and the operator's answers.
import { Router } from 'express';

import { readNote, readStatement, REPORT_REASONS } from '../../../core/community/rules.js';
import {
  body,
  field,
  limit,
  operatorOnly,
  pageFields,
  param,
  signedIn,
  validate,
} from '../../middleware/index.js';
import * as artists from '../../services/community/artists.js';
import { listFeedback } from '../../services/community/feedbackInbox.js';
import {
  fileReport,
  listReported,
  REPORT_KINDS,
  reviewReports,
} from '../../services/community/reports.js';
import { reads, writes } from './call.js';

const page = validate(...pageFields);
const target = [field.oneOf(body('kind'), REPORT_KINDS), field.id(body('targetId'))];

export function moderationRoutes(context) {
  const router = Router();

  router.post(
    '/reports',
    signedIn,
    limit(context, { name: 'reports', max: 60, minutes: 60 }),
    validate(
      ...target,
      field.oneOf(body('reason'), REPORT_REASONS),
      field.readString(body('note').optional(), readNote),
    ),
    writes(fileReport),
  );
  router.get('/admin/reports', operatorOnly, page, reads(listReported));
  router.post(
    '/admin/reports/review',
    operatorOnly,
    validate(...target, field.oneOf(body('outcome'), ['hidden', 'kept'])),
    writes(reviewReports),
  );

  router.get('/artist-application', signedIn, reads(artists.getApplication));
  router.post(
    '/artist-application',
    signedIn,
    validate(field.readString(body('statement'), readStatement)),
    writes(artists.applyAsArtist),
  );
  router.get('/admin/applications', operatorOnly, page, reads(artists.listApplications));
  router.patch(
    '/admin/applications/:applicationId',
    operatorOnly,
    validate(
      field.id(param('applicationId')),
      field.oneOf(body('status'), ['approved', 'declined']),
      field.readString(body('reply').optional(), readNote),
    ),
    writes(artists.decideApplication),
  );

  router.get('/admin/feedback', operatorOnly, page, reads(listFeedback));

  return router;
}
