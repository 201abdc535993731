// Programs read the export's columns by position. These fields' columns stand in this order, and every later one at its table's end.
// A field with two columns is named twice.

export const PLACED_FIELDS = {
  case: 'title number court judge client opposingParty status countingMethod countingRegion clientContactId archivedAt snoozedUntil',
  hearing: `date time lastDate durationMin listNumber room purpose outcome state postponeReason cancelReason wasUndated previousId afterId
    relisted tookOver undone snoozedUntil`,
  meeting: `subject date time durationMin place attendeeIds reminderOffsetMin state attendeeIds invitationSequence invitedTo invited seriesId
    seriesWeek repeat movedAlone`,
  deadline: 'date time description reminderOffsetMin done critical count tiedDays warningSeen working tiedHearingId snoozedUntil snoozedOver',
  personalEntry: 'title date time durationMin lastDate place details away shared reminderOffsetMin state seriesId seriesWeek repeat movedAlone',
  todo: 'description done',
  note: 'parentType text offSheet isMinutes',
  contact: 'name role phone email address caseIds caseIds',
  ledgerEntry: 'date type amountMinor currency category description',
  header: 'name title practiceName practiceAddress phone email logo',
  preferences: 'currency countingMethod countingRegion weekend',
  closedDay: 'date lastDate name kind countingMethod countingRegion',
  deadlineSet: 'name lines',
  device: 'name',
};
