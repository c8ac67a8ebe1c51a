export const DETAILS_SUFFIX = ' (details in the text)';
export const EXCEPTION_SUFFIX = ' (with exceptions)';
export const LANGUAGE_SUFFIX = ' (text not in English)';
export const MORE_SUFFIX = ' (more in the text)';
export const RESTRICTIONS_SUFFIX = '; other restrictions';
