// The `by` of an edit is a device's id, with the opening of its store in which the edit was made. Release 1.0.0 gives the id alone.

export const editorOf = (deviceId, opening) => `${deviceId}/${opening}`;

export const deviceOf = (editor) => editor.split('/')[0];

export const isOnSameDevice = (edit, other) => deviceOf(edit.by) === deviceOf(other.by);
