verdicts:
  banned:
    en: Do not use {product}, as it is not allowed in India.
    hi: '{product} इस्तेमाल न करें, भारत में इस पर रोक है।'
    ta: '{product} பயன்படுத்த வேண்டாம், இந்தியாவில் அதற்கு அனுமதி இல்லை.'
  banned_on_crop:
    en: Do not use {product} on {crop}, as it is banned on this crop.
    hi: '{crop} की फसल पर {product} इस्तेमाल न करें, इस फसल पर इसकी मनाही है।'
    ta: '{crop} பயிரில் {product} பயன்படுத்த வேண்டாம், இந்தப் பயிரில் அதற்குத் தடை உள்ளது.'
  restricted:
    en: Do not use {product}, as it is dangerous and the law restricts it.
    hi: '{product} इस्तेमाल न करें, यह खतरनाक है और इस पर कानूनी पाबंदियाँ हैं।'
    ta: '{product} பயன்படுத்த வேண்டாம், அது ஆபத்தானது, அதற்குச் சட்டக் கட்டுப்பாடும் உள்ளது.'
  antibiotic:
    en: Do not use {product}, as it is an antibiotic that people need, and the government has proposed to ban it on crops.
    hi: '{product} इस्तेमाल न करें, यह इंसानों के इलाज की एंटीबायोटिक है और सरकार ने खेती में इस पर रोक का प्रस्ताव रखा है।'
    ta: '{product} பயன்படுத்த வேண்டாம்; அது மனிதர்களுக்குத் தேவையான ஆன்டிபயாடிக், பயிர்களில் அதைத் தடை செய்ய அரசு முன்மொழிந்துள்ளது.'
  non_selective:
    en: 'Do not use {product} on or near a standing crop: it kills every green plant that it touches, and will kill your crop.'
    hi: खड़ी फसल पर या उसके पास {product} इस्तेमाल न करें, यह हर हरे पौधे को मारती है और आपकी फसल भी मर जाएगी।
    ta: வளரும் பயிரிலோ அதன் அருகிலோ {product} பயன்படுத்த வேண்டாம்; அது படும் எல்லாப் பச்சைச் செடியும் சாகும், உங்கள் பயிரும் அழிந்துவிடும்.
  wrong_crop_herbicide:
    en: 'Do not use {product} on {crop}: it is a weedkiller for other crops, and can kill this one.'
    hi: '{crop} की फसल पर {product} इस्तेमाल न करें, यह दूसरी फसलों की खरपतवारनाशक है और इस फसल को मार सकती है।'
    ta: '{crop} பயிரில் {product} பயன்படுத்த வேண்டாம்; அது வேறு பயிர்களுக்கான களைக்கொல்லி, இந்தப் பயிரை அழித்துவிடலாம்.'
  waiting_period_too_long:
    en: 'Do not use {product} now: it needs {days} before harvest, and your {crop} will be ready sooner.'
    hi: अब {product} इस्तेमाल न करें, इसके बाद {days} तक कटाई नहीं कर सकते और {crop} की फसल उससे पहले तैयार हो जाएगी।
    ta: இப்போது {product} பயன்படுத்த வேண்டாம்; அதன் பிறகு {days} அறுவடை செய்யக் கூடாது, ஆனால் {crop} அதற்குள் தயாராகிவிடும்.
  waiting_period_unknown:
    en: Do not use {product} this close to the harvest, unless the waiting period on its label ends before you harvest.
    hi: कटाई इतनी पास है, इसलिए {product} इस्तेमाल न करें, जब तक लेबल पर लिखा इंतज़ार कटाई से पहले पूरा न होता हो।
    ta: அறுவடை நெருங்கிவிட்டதால், லேபிளில் உள்ள காத்திருப்புக் காலம் அதற்குள் முடியாவிட்டால் {product} பயன்படுத்த வேண்டாம்.
  unregistered:
    en: Do not use {product} on {crop} unless its label names this crop, as I do not find it registered for it.
    hi: लेबल पर {crop} का नाम न हो तो {product} इस्तेमाल न करें, मुझे यह इस फसल के लिए पंजीकृत नहीं मिली।
    ta: லேபிளில் {crop} பெயர் இல்லாவிட்டால் {product} பயன்படுத்த வேண்டாம்; இந்தப் பயிருக்கு அது பதிவானதாகத் தெரியவில்லை.
  unknown_product:
    en: Do not use a product unless its label names your crop, as I cannot check one that I do not know.
    hi: लेबल पर आपकी फसल का नाम न हो तो दवा इस्तेमाल न करें, अनजान दवा को मैं सुरक्षित नहीं कह सकती।
    ta: லேபிளில் உங்கள் பயிரின் பெயர் இல்லாத மருந்தைப் பயன்படுத்த வேண்டாம்; எனக்குத் தெரியாத மருந்தைப் பாதுகாப்பானது என்று சொல்ல முடியாது.
  unknown_crop:
    en: Do not use {product} unless its label names your crop.
    hi: लेबल पर आपकी फसल का नाम न हो तो {product} इस्तेमाल न करें।
    ta: லேபிளில் உங்கள் பயிரின் பெயர் இல்லாவிட்டால் {product} பயன்படுத்த வேண்டாம்.
precautions:
  clothing:
    en: Wear gloves, a mask and long clothes.
    hi: दस्ताने, मास्क और पूरे कपड़े पहनें।
    ta: கையுறை, முகக்கவசம், முழு உடை அணியுங்கள்.
  waiting:
    en: Wear gloves, a mask and long clothes, and wait {days} before harvest.
    hi: दस्ताने, मास्क और पूरे कपड़े पहनें, और दवा के बाद {days} तक कटाई या तुड़ाई न करें।
    ta: கையுறை, முகக்கவசம், முழு உடை அணியுங்கள்; பிறகு {days} அறுவடை செய்யக் கூடாது.
  label:
    en: Wear gloves, a mask and long clothes, and wait as long as the label says before harvest.
    hi: दस्ताने, मास्क और पूरे कपड़े पहनें, और कटाई से पहले लेबल पर लिखे दिन रुकें।
    ta: கையுறை, முகக்கவசம், முழு உடை அணியுங்கள்; லேபிளில் உள்ள நாட்கள் கழித்தே அறுவடை செய்யுங்கள்.
  weather_only:
    en: Spray only what is labelled for your crop, wearing gloves and a mask.
    hi: वही दवा छिड़कें जिसके लेबल पर आपकी फसल हो, और दस्ताने व मास्क पहनें।
    ta: லேபிளில் உங்கள் பயிர் உள்ள மருந்தை மட்டும், கையுறையும் முகக்கவசமும் அணிந்து தெளியுங்கள்.
bees:
  en: Insecticides kill bees, so on a crop in flower spray them only in the evening.
  hi: कीटनाशक से मधुमक्खियाँ मरती हैं, इसलिए फसल में फूल हों तो इसे शाम को ही छिड़कें।
  ta: பூச்சிக்கொல்லி தேனீக்களைக் கொல்லும்; பயிர் பூத்திருந்தால் அதை மாலையில் மட்டும் தெளியுங்கள்.
