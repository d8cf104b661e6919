depth:
  en: a watering of {depth}
  hi: '{depth} की सिंचाई'
  ta: '{depth} பாசனம்'
duration:
  en: a watering of {duration}
  hi: '{duration} की सिंचाई'
  ta: '{duration} பாசனம்'
full:
  en: a full watering
  hi: पूरी सिंचाई
  ta: முழுப் பாசனம்
question:
  en: Shall I log {amount} at {field} {day}?
  hi: '{field}: {day} {amount} दर्ज कर दूँ?'
  ta: '{field}: {day} {amount} என்று பதிவு செய்யட்டுமா?'
correction:
  en: Shall I change that entry to {amount} at {field} {day}?
  hi: 'उसे सुधारकर {field} में {day} {amount} कर दूँ?'
  ta: '{field}: அந்தப் பதிவை {day} {amount} என்று திருத்தட்டுமா?'
logged:
  en: I have logged {amount} at {field} {day}.
  hi: '{field}: {day} {amount} दर्ज कर दी है।'
  ta: '{field}: {day} {amount} பதிவு செய்துவிட்டேன்.'
title:
  en: Watering logged
  hi: सिंचाई दर्ज हो गई
  ta: பாசனம் பதிவானது
no_pump:
  en: Your pump is not set up in the app, so I cannot tell how much water {duration} gave.
  hi: ऐप में आपके पंप की जानकारी नहीं है, इसलिए {duration} में कितना पानी गया यह नहीं बता सकती।
  ta: செயலியில் மோட்டார் விவரம் இல்லாததால், {duration} ஓடியதில் எவ்வளவு தண்ணீர் பாய்ந்தது என்று தெரியவில்லை.
date_in_future:
  en: That day has not come yet, so tell me once you have watered.
  hi: वह दिन अभी आया नहीं है, सिंचाई हो जाए तब बताइए।
  ta: அந்த நாள் இன்னும் வரவில்லை, பாய்ச்சிய பிறகு சொல்லுங்கள்.
watering_too_deep:
  en: That is more water than one watering can give, so I have not logged it. Please tell me again.
  hi: इतना पानी एक सिंचाई में नहीं लग सकता, इसलिए दर्ज नहीं किया। कृपया फिर से बताइए।
  ta: ஒரு பாசனத்துக்கு இது மிக அதிகம், அதனால் பதிவு செய்யவில்லை. மீண்டும் சொல்லுங்கள்.
refused:
  en: I could not log that watering. Please add it on the Irrigation tab.
  hi: यह सिंचाई दर्ज नहीं हो सकी। कृपया इसे सिंचाई वाले पन्ने पर जोड़ें।
  ta: இந்தப் பாசனத்தைப் பதிவு செய்ய முடியவில்லை. பாசனம் பக்கத்தில் சேருங்கள்.
