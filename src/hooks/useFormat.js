// Numbers, money and times in the current language.
import { useTranslation } from 'react-i18next';
import { formatsFor } from '../services/formats.js';

export const useFormat = () => formatsFor(useTranslation().i18n.language);
