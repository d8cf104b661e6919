sow: {en: Sow, hi: बोएँ, ta: விதையுங்கள்}
plant: {en: Plant, hi: रोपाई करें, ta: நடுங்கள்}
day:
  today: {en: today’s, hi: आज की, ta: இன்றைய}
  tomorrow: {en: tomorrow’s, hi: कल की, ta: நாளைய}
  other: {en: '{day}’s', hi: '{day} की', ta: '{day}'}
status:
  dry_days: {en: 'Dry for {count} days', hi: '{count} दिन से बारिश नहीं', ta: '{count} நாட்களாக மழை இல்லை'}
  little_rain: {en: Too little rain, hi: बारिश कम हुई है, ta: மழை போதவில்லை}
headline:
  now: {en: '{sow} now', hi: 'अभी {sow}', ta: 'இப்போது {sow}'}
  after_rain:
    en: Wait. {sow} after {day} rain
    hi: रुकें। {day} बारिश के बाद {sow}
    ta: பொறுங்கள். {day} மழைக்குப் பின் {sow}
  wait_for_rain:
    en: Wait. {sow} after a good rain
    hi: रुकें। अच्छी बारिश के बाद {sow}
    ta: பொறுங்கள். நல்ல மழைக்குப் பின் {sow}
  wait_to_dry: {en: Wait a day or two, hi: एक-दो दिन रुकें, ta: ஓரிரு நாள் பொறுங்கள்}
fallen:
  en: So far {fallen} of rain has fallen.
  hi: अब तक {fallen} बारिश हुई है।
  ta: இதுவரை {fallen} மழை பெய்துள்ளது.
reason:
  enough_rain:
    en: The soil should be moist deep enough for the crop to take root.
    hi: इतनी बारिश से मिट्टी फसल के जमने लायक नम हो गई होगी।
    ta: பயிர் வேர் பிடிக்கும் ஆழம் வரை மண்ணில் ஈரம் இருக்கும்.
  felt_moist:
    en: You found the soil moist a hand deep.
    hi: आपको एक हाथ गहराई पर मिट्टी नम मिली।
    ta: ஒரு கை ஆழத்தில் மண் ஈரமாக இருந்ததாகச் சொன்னீர்கள்.
  too_little_rain:
    en: The crop needs about {needed} of rain first.
    hi: पहले करीब {needed} बारिश चाहिए।
    ta: முதலில் சுமார் {needed} மழை தேவை.
  dried_out:
    en: The topsoil has probably dried since the rain, so check it by hand.
    hi: बारिश के बाद ऊपर की मिट्टी शायद सूख गई है, हाथ से जाँच लें।
    ta: மழைக்குப் பின் மேல்மண் காய்ந்திருக்கலாம்; கையால் சோதியுங்கள்.
  no_standing_water:
    en: Water must stand in the field for puddling.
    hi: लेव के लिए खेत में पानी भरा होना चाहिए।
    ta: சேற்று உழவுக்கு வயலில் நீர் நிற்க வேண்டும்.
  felt_dry:
    en: You found the soil too dry a hand deep.
    hi: आपको एक हाथ गहराई पर मिट्टी सूखी मिली।
    ta: ஒரு கை ஆழத்தில் மண் காய்ந்திருந்ததாகச் சொன்னீர்கள்.
  felt_wet:
    en: You found the soil wet. Let it dry until it crumbles.
    hi: आपको मिट्टी गीली मिली। उसे भुरभुरी होने तक सूखने दें।
    ta: மண் மிக ஈரமாக இருந்ததாகச் சொன்னீர்கள். உதிரும் பதம் வரை காய விடுங்கள்.
  heavy_rain:
    en: Heavy rain is expected, which would wash the crop out.
    hi: तेज़ बारिश का अनुमान है, उसमें बीज या पौध बह जाएगी।
    ta: கனமழை வரலாம்; விதையோ நாற்றோ அடித்துச் செல்லப்படும்.
steps:
  initial:
    first:
      en: Hoe lightly to break the crust and close the cracks.
      hi: हल्की गुड़ाई करके पपड़ी तोड़ें और दरारें भरें।
      ta: லேசாகக் கொத்தி, மேல் ஓட்டை உடைத்து வெடிப்புகளை மூடுங்கள்.
    second:
      en: Fill the gaps in the rows after the next good rain.
      hi: अगली अच्छी बारिश के बाद कतारों की खाली जगह भरें।
      ta: அடுத்த நல்ல மழைக்குப் பின் வரிசை இடைவெளிகளை நிரப்புங்கள்.
  development:
    first:
      en: Hoe out the weeds and leave them between the rows as mulch.
      hi: खरपतवार निकालकर कतारों के बीच पलवार की तरह बिछा दें।
      ta: களைகளை வெட்டி, வரிசைகளுக்கு இடையே மூடாக்காகப் போடுங்கள்.
    second: &hold_fertilizer
      en: Spread no fertilizer until it rains.
      hi: बारिश होने तक खाद न डालें।
      ta: மழை வரும் வரை உரம் இட வேண்டாம்.
  mid:
    first:
      en: If you can get any water, give one light watering now.
      hi: कहीं से भी पानी मिल सके तो अभी एक हल्की सिंचाई करें।
      ta: எங்காவது நீர் கிடைத்தால், இப்போது ஒரு முறை லேசாகப் பாய்ச்சுங்கள்.
    second:
      en: Cover the soil between the rows with straw or weeds.
      hi: कतारों के बीच की मिट्टी पुआल या खरपतवार से ढकें।
      ta: வரிசைகளுக்கு இடையே வைக்கோல் அல்லது களையால் மண்ணை மூடுங்கள்.
  late:
    first:
      en: If you have stored water, one light watering still adds yield.
      hi: जमा पानी हो तो एक हल्की सिंचाई से अब भी उपज बढ़ेगी।
      ta: சேமித்த நீர் இருந்தால், ஒரு லேசான பாசனம் இப்போதும் மகசூலைக் கூட்டும்.
    second:
      en: Harvest as soon as the crop is ripe.
      hi: फसल पकते ही कटाई कर लें।
      ta: பயிர் முற்றியவுடன் அறுவடை செய்யுங்கள்.
  paddy:
    first:
      en: Close the cracks in the bunds, so that they hold the next rain.
      hi: मेड़ों की दरारें भरें, ताकि अगली बारिश का पानी रुके।
      ta: அடுத்த மழைநீர் நிற்க, வரப்பு வெடிப்புகளை அடையுங்கள்.
    second: *hold_fertilizer
  orchard:
    first:
      en: Cover the ground around each plant with dry leaves or straw.
      hi: हर पौधे के थाले को सूखी पत्तियों या पुआल से ढकें।
      ta: ஒவ்வொரு செடியைச் சுற்றியும் சருகு அல்லது வைக்கோலால் மூடுங்கள்.
    second:
      en: If you can get any water, give it to the youngest plants first.
      hi: कहीं से पानी मिल सके तो पहले सबसे छोटे पौधों को दें।
      ta: நீர் கிடைத்தால், இளம் செடிகளுக்கு முதலில் ஊற்றுங்கள்.
