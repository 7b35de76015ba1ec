// What can be reported. `shown` selects all that is on show, in the columns of REPORTABLE_COLUMNS,
// and `hide` takes the one with id $1 off show.
export const REPORTABLE_COLUMNS = 'id, author_id, title, text, picture_id, work_id';

export const REPORTABLES = {
  work: {
    shown: 'SELECT id, author_id, title, caption, picture_id, id FROM works WHERE NOT hidden',
    hide: 'UPDATE works SET hidden = true WHERE id = $1',
  },
  comment: {
    shown: `SELECT c.id, c.author_id, w.title, c.text, NULL::uuid, w.id
            FROM comments c JOIN works w ON w.id = c.work_id WHERE NOT c.hidden AND NOT w.hidden`,
    hide: 'UPDATE comments SET hidden = true WHERE id = $1',
  },
  request: {
    shown: `SELECT id, client_id, title, description, media_id, NULL::uuid FROM requests
            LEFT JOIN request_images ON request_id = id AND position = 1 WHERE NOT hidden`,
    hide: 'UPDATE requests SET hidden = true WHERE id = $1',
  },
  profile: {
    shown: `SELECT id, id, display_name, bio, avatar_id, NULL::uuid FROM users
            WHERE deleted_at IS NULL`,
    hide: `UPDATE users SET display_name = '#' || left(id::text, 6), bio = '', avatar_id = NULL
           WHERE id = $1 AND deleted_at IS NULL`,
  },
};
