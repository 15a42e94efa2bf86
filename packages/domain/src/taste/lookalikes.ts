export const LOOKALIKES = '';
