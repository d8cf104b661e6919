first: {en: 'Water {name} first.', hi: 'पहले {name} में पानी दें।', ta: 'முதலில் {name} வயலுக்கு நீர் பாய்ச்சுங்கள்.'}
first_later:
  en: No field needs water today. The first is {name}, {day}.
  hi: आज किसी खेत को पानी नहीं देना है। सबसे पहले {name} की बारी है, {day}।
  ta: இன்று எந்த வயலுக்கும் நீர் வேண்டாம். முதலில் {name}, {day}.
none_due:
  en: No watering is planned for any field at present.
  hi: अभी किसी खेत की सिंचाई तय नहीं है।
  ta: இப்போது எந்த வயலுக்கும் பாசனம் திட்டமிடப்படவில்லை.
dated_field: {en: '{name} {day}', hi: '{day} {name}', ta: '{day} {name}'}
then: {en: 'Then {fields}.', hi: 'फिर {fields}।', ta: 'பிறகு {fields}.'}
field_count: {en: '{count} fields', hi: '{count} खेतों', ta: '{count} வயல்கள்'}
power_shortage:
  en: This week’s power is not enough, so {fields} must wait. Borrow a pump if you can.
  hi: इस हफ़्ते बिजली कम पड़ेगी, इसलिए {fields} को इंतज़ार करना होगा। हो सके तो दूसरा पंप लें।
  ta: இந்த வாரம் மின்சாரம் போதாது; {fields} காத்திருக்க வேண்டும். முடிந்தால் வேறு மோட்டார் ஏற்பாடு செய்யுங்கள்.
