/** A browser reads a picked file where it lies. */
export const removePickersCopies = async () => {};
