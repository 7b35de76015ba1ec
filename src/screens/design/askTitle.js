// Asks for a pattern's new title. Resolves to null if the user cancels.
import i18next from 'i18next';
import { readTitle } from '../../../core/share/snapshot.js';
import { askText } from '../../stores/dialogStore.js';

export const askTitle = (initialValue) =>
  askText({
    title: i18next.t('patterns.renameTitle'),
    label: i18next.t('patterns.name'),
    initialValue,
    read: readTitle,
  });
