- code: spray_sticker
  category: pest
  name: {en: spray sticker, hi: चिपको, ta: ஒட்டும் திரவம்}
  aliases: [sticker, spreader, surfactant, chipko, स्टीकर, ஒட்டு பசை]
  facts:
    - text:
        en: A sticker helps on waxy leaves, such as onion, garlic and cabbage, and in showery weather. Add about 8 to 15 ml to a 15-litre tank, last, or what its label says.
        hi: प्याज़, लहसुन, गोभी जैसे चिकने पत्तों पर और बरसाती मौसम में चिपको फ़ायदा करता है। 15 लीटर की टंकी में सबसे आखिर में 8 से 15 मिली, या लेबल के अनुसार मिलाएं।
        ta: வெங்காயம், பூண்டு, முட்டைக்கோஸ் போன்ற வழவழப்பான இலைக்கும் மழைக் காலத்திலும் ஒட்டும் திரவம் உதவும். 15 லிட்டர் டேங்கில் கடைசியாக 8 முதல் 15 மில்லி, அல்லது லேபிள்படி சேருங்கள்.
      sources: [model_written]

- code: sprayer_choice
  category: pest
  name: {en: sprayers and nozzles, hi: स्प्रेयर और नोज़ल, ta: தெளிப்பானும் முனையும்}
  facts:
    - text:
        en: Use a hollow-cone nozzle for insects and diseases, and a flat-fan one for weedkillers. An acre takes about 200 litres by knapsack. Rinse the tank three times after a weedkiller.
        hi: कीट और रोग के लिए गोल कोन नोज़ल और खरपतवारनाशी के लिए कट नोज़ल लें। पीठ वाले पंप से एकड़ में करीब 200 लीटर पानी लगता है। खरपतवारनाशी के बाद टंकी तीन बार धोएं।
        ta: பூச்சி, நோய்க்குக் கூம்பு முனையும், களைக்கொல்லிக்கு விசிறி முனையும் பயன்படுத்துங்கள். கைத்தெளிப்பானில் ஏக்கருக்குச் சுமார் 200 லிட்டர் ஆகும். களைக்கொல்லிக்குப் பின் டேங்கை மூன்று முறை கழுவுங்கள்.
      sources: [model_written]

- code: pesticide_rotation
  category: pest
  name: {en: changing the pesticide, hi: दवा बदलना, ta: மருந்தை மாற்றுதல்}
  facts:
    - text:
        en: Yes, change to a product of another chemical group after at most two sprays, or the pest or disease gets used to it. Another brand of the same ingredient is no change.
        hi: हाँ, ज़्यादा से ज़्यादा दो छिड़काव के बाद दूसरे समूह की दवा लें, वरना कीट या रोग उसका आदी हो जाता है। उसी दवा का दूसरा ब्रांड बदलाव नहीं है।
        ta: ஆம், அதிகபட்சம் இரண்டு தெளிப்புக்குப் பின் வேறு வகை மருந்துக்கு மாறுங்கள்; இல்லையெனில் பூச்சியோ நோயோ பழகிவிடும். அதே மருந்தின் வேறு பிராண்ட் மாற்றம் ஆகாது.
      sources: [model_written]

- code: leftover_pesticide
  category: pest
  name: {en: leftover pesticide, hi: बची हुई दवा, ta: மீதமுள்ள மருந்து}
  facts:
    - text:
        en: Do not use expired pesticide or keep mixed spray overnight. Lock the rest away in its own pack, far from food and children. Rinse empty packs three times, pierce them and never reuse them.
        hi: तारीख निकली दवा न डालें और बना घोल रात भर न रखें। बची दवा उसी डिब्बे में, खाने और बच्चों से दूर ताले में रखें। खाली डिब्बे तीन बार धोकर छेद दें और दोबारा काम में न लें।
        ta: காலாவதி மருந்தையோ முந்தைய நாள் கரைசலையோ பயன்படுத்தாதீர்கள். மீதியை அதே டப்பாவில், உணவுக்கும் குழந்தைகளுக்கும் எட்டாமல் பூட்டுங்கள். காலி டப்பாவை மூன்று முறை கழுவித் துளையிடுங்கள்.
      sources: [model_written]

- code: biological_control
  category: pest
  name: {en: helpful insects, hi: मित्र कीट, ta: நன்மை செய்யும் பூச்சிகள்}
  aliases: [trichogramma, tricho card, parasitoid, ट्राइकोग्रामा, ஒட்டுண்ணி, டிரைக்கோகிரம்மா]
  facts:
    - text:
        en: 'Parasitoids work well if released early: against borers, two Trichogramma cards an acre each week; against mealybugs, about 100 wasps an acre. Get them from a Krishi Vigyan Kendra, and spray no insecticide meanwhile.'
        hi: 'मित्र कीट शुरू में छोड़ें तो अच्छा काम करते हैं: छेदक पर हर हफ़्ते प्रति एकड़ दो ट्राइकोग्रामा कार्ड, मिलीबग पर करीब 100 परजीवी। इन्हें कृषि विज्ञान केंद्र से लें और इस बीच कीटनाशक न छिड़कें।'
        ta: 'ஒட்டுண்ணிகளை ஆரம்பத்தில் விட்டால் நல்ல பலன்: துளைப்பானுக்கு வாரம் ஏக்கருக்கு இரண்டு டிரைக்கோகிரம்மா அட்டை; மாவுப்பூச்சிக்கு ஏக்கருக்குச் சுமார் 100. வேளாண் அறிவியல் நிலையத்தில் கிடைக்கும்; அப்போது பூச்சிக்கொல்லி வேண்டாம்.'
      sources: [model_written]

- code: herbicide_practice
  category: weed
  name: {en: using a weedkiller, hi: खरपतवारनाशी का तरीका, ta: களைக்கொல்லி முறை}
  facts:
    - text:
        en: Spray weeds when they have two to four leaves and the soil is moist. In paddy, drain the water first and let it in again after two days. Use a flat-fan nozzle in calm air.
        hi: खरपतवार दो से चार पत्ती के हों और मिट्टी नम हो तब छिड़कें। धान में पहले पानी निकालें और दो दिन बाद भरें। शांत हवा में कट नोज़ल से छिड़कें।
        ta: களை இரண்டு முதல் நான்கு இலையில், மண் ஈரமாக இருக்கும்போது தெளியுங்கள். நெல்லில் முதலில் நீரை வடித்து, இரண்டு நாள் கழித்துக் கட்டுங்கள். காற்று இல்லாதபோது விசிறி முனையால் தெளியுங்கள்.
      sources: [model_written]

- code: fallow_weeds
  category: weed
  name: {en: weeds on empty land, hi: खाली खेत के खरपतवार, ta: தரிசு நிலக் களைகள்}
  facts:
    - text:
        en: Plough before the weeds seed; then water, let the next flush sprout and plough again. A total weedkiller is restricted by law, so ask the agriculture office before using one, and keep it off all crops.
        hi: खरपतवार में बीज बनने से पहले जुताई करें; फिर पानी देकर नए उगने दें और दोबारा जोतें। सब कुछ जलाने वाली दवा पर कानूनी रोक-टोक है, इसलिए पहले कृषि कार्यालय से पूछें और फसल से दूर रखें।
        ta: களை விதை பிடிக்கும் முன் உழுங்கள்; பிறகு நீர் விட்டு, முளைத்ததும் மீண்டும் உழுங்கள். அனைத்தையும் அழிக்கும் களைக்கொல்லிக்குச் சட்டக் கட்டுப்பாடு உண்டு; வேளாண் அலுவலகத்தில் கேளுங்கள், பயிரில் படக்கூடாது.
      sources: [model_written]
