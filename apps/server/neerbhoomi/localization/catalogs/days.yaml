yesterday:
  en: yesterday
  hi: कल
  ta: நேற்று
today:
  en: today
  hi: आज
  ta: இன்று
tomorrow:
  en: tomorrow
  hi: कल
  ta: நாளை
other:
  en: on {day}
  hi: '{day} को'
  ta: '{day} அன்று'
