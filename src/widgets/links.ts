export const TODAY_URL = 'noonglass:///';
export const SESSION_URL = 'noonglass:///session';
