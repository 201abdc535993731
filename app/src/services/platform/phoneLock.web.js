export const CAN_LOCK = false;

export const setConcealed = () => {};

export const confirmOwner = async () => 'broken';
