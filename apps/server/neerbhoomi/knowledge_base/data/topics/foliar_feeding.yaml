# Nutrient sprays. Amounts are for a 15-litre knapsack tank.
- code: foliar_feeding
  category: fertilizer
  name: {en: foliar feeding, hi: पत्तियों पर खाद का छिड़काव, ta: இலைவழி உரம்}
  aliases: [foliar spray, water soluble fertilizer, npk spray, घुलनशील खाद, एनपीके स्प्रे, இலைவழி தெளிப்பு, நீரில் கரையும் உரம், foliar, foliar application, foliar nutrition, folier, foliar nutrient, soluble fertilizer, liquid fertilizer, urea spray, spray of urea, dap spray, यूरिया स्प्रे, यूरिया का छिड़काव, पर्णीय छिड़काव, இலைவழி, இலை வழி]
  facts:
    - text:
        en: As a leaf feed, spray 75 grams of 19-19-19 per 15-litre tank in the evening, about ten tanks an acre. Repeat after a fortnight.
        hi: पत्तों पर खाद देने के लिए 15 लीटर की टंकी में 75 ग्राम 19-19-19 शाम को छिड़कें; एकड़ में करीब दस टंकी लगेंगी। दो हफ्ते बाद दोहराएं।
        ta: இலைவழி உரமாக 15 லிட்டர் டேங்குக்கு 75 கிராம் 19-19-19 கலந்து மாலையில் தெளியுங்கள்; ஏக்கருக்குச் சுமார் பத்து டேங்க் தேவை. இரு வாரம் கழித்து மீண்டும் தெளியுங்கள்.
      details:
        - en: Use 0-52-34 before flowering, and 13-0-45 while grain or fruit fills.
          hi: फूल से पहले 0-52-34, और दाना या फल भरते समय 13-0-45 लें।
          ta: பூக்கும் முன் 0-52-34, மணி அல்லது காய் பிடிக்கும்போது 13-0-45 பயன்படுத்துங்கள்.
      sources: [model_written]
    - kinds: [product.mix]
      attributes: [zinc]
      text:
        en: 'Zinc and urea can be sprayed together: use 75 grams of zinc sulphate of the 21 percent grade and 150 grams of urea per 15-litre tank, in the evening.'
        hi: 'जिंक और यूरिया साथ छिड़क सकते हैं: 15 लीटर की टंकी में 21 प्रतिशत वाला 75 ग्राम जिंक सल्फेट और 150 ग्राम यूरिया घोलकर शाम को छिड़कें।'
        ta: 'ஜிங்கையும் யூரியாவையும் சேர்த்துத் தெளிக்கலாம்: 15 லிட்டர் டேங்குக்கு 21 சதவீத ஜிங்க் சல்பேட் 75 கிராம், யூரியா 150 கிராம் கலந்து மாலையில் தெளியுங்கள்.'
      sources: [tnau_agriculture, model_written]
    - attributes: [zinc]
      text:
        en: Spray 75 grams of zinc sulphate of the 21 percent grade, with half as much lime, per 15-litre tank. Repeat after a fortnight.
        hi: 15 लीटर की टंकी में 21 प्रतिशत वाला 75 ग्राम जिंक सल्फेट और उसका आधा चूना घोलकर छिड़कें। दो हफ्ते बाद दोहराएं।
        ta: 15 லிட்டர் டேங்குக்கு 21 சதவீத ஜிங்க் சல்பேட் 75 கிராமும், அதில் பாதி சுண்ணாம்பும் கலந்து தெளியுங்கள். இரு வாரம் கழித்து மீண்டும் தெளியுங்கள்.
      details:
        - en: Of the 33 percent grade, use 45 grams a tank.
          hi: 33 प्रतिशत वाला हो तो एक टंकी में 45 ग्राम लें।
          ta: 33 சதவீத வகை என்றால் டேங்குக்கு 45 கிராம் போதும்.
      sources: [pau_rabi, pau_kharif]
    - attributes: [boron]
      text:
        en: Dissolve 30 grams of borax in warm water, add it to a 15-litre tank and spray as flowering starts. Do not use more, because extra boron burns leaves.
        hi: 30 ग्राम बोरेक्स गुनगुने पानी में घोलकर 15 लीटर की टंकी में मिलाएं और फूल शुरू होने पर छिड़कें। इससे ज़्यादा बोरॉन पत्ते जला देता है।
        ta: 30 கிராம் போராக்ஸை வெந்நீரில் கரைத்து, 15 லிட்டர் டேங்கில் கலந்து பூக்கத் தொடங்கும்போது தெளியுங்கள். போரான் அதிகமானால் இலை கருகும்.
      sources: [tnau_horticulture, model_written]
    - attributes: [iron]
      text:
        en: For iron, spray 75 grams of ferrous sulphate per 15-litre tank two or three times, a week apart. Spraying works better than adding it to the soil.
        hi: लोहे की कमी में 15 लीटर की टंकी में 75 ग्राम फेरस सल्फेट हफ्ते-हफ्ते पर दो-तीन बार छिड़कें। मिट्टी में डालने से छिड़काव बेहतर है।
        ta: இரும்புச் சத்துக்கு, 15 லிட்டர் டேங்குக்கு 75 கிராம் பெரஸ் சல்பேட் வாரம் ஒருமுறை, இரண்டு மூன்று முறை தெளியுங்கள். மண்ணில் இடுவதைவிடத் தெளிப்பதே நல்லது.
      sources: [pau_kharif, model_written]
    - attributes: [urea]
      text:
        en: Spray 150 grams of urea per 15-litre tank in the evening; cereals and pulses can take twice that. It greens the crop quickly but does not replace urea in the soil.
        hi: 15 लीटर की टंकी में 150 ग्राम यूरिया शाम को छिड़कें; अनाज और दलहन में इसका दोगुना चल जाता है। हरियाली जल्दी आती है, पर यह मिट्टी वाली यूरिया की जगह नहीं लेता।
        ta: 15 லிட்டர் டேங்குக்கு 150 கிராம் யூரியா மாலையில் தெளியுங்கள்; தானியம், பயறுக்கு இருமடங்கு வரை தெளிக்கலாம். பயிர் விரைவில் பசுமையாகும்; ஆனால் மண்ணில் இடும் யூரியாவுக்கு ஈடாகாது.
      sources: [tnau_agriculture, model_written]
    - attributes: [dap]
      text:
        en: Soak 300 grams of DAP overnight, strain the clear liquid into a 15-litre tank and spray in the evening. In pulses, spray at flowering and a fortnight later.
        hi: 300 ग्राम डीएपी रात भर भिगोएं, साफ घोल छानकर 15 लीटर की टंकी में डालें और शाम को छिड़कें। दलहन में फूल आने पर और दो हफ्ते बाद छिड़कें।
        ta: 300 கிராம் டிஏபியை இரவு ஊறவைத்து, தெளிந்த நீரை வடிகட்டி 15 லிட்டர் டேங்கில் கலந்து மாலையில் தெளியுங்கள். பயறு வகையில் பூக்கும்போதும் இரு வாரம் கழித்தும் தெளியுங்கள்.
      sources: [tnau_agriculture, model_written]
    - attributes: [potash]
      text:
        en: To give potash through the leaves, spray 150 grams of potassium nitrate or potassium sulphate per 15-litre tank while grain or fruit is filling.
        hi: पत्तों से पोटाश देने के लिए दाना या फल भरते समय 15 लीटर की टंकी में 150 ग्राम पोटैशियम नाइट्रेट या पोटैशियम सल्फेट छिड़कें।
        ta: இலைவழியாகச் சாம்பல் சத்து தர, மணி அல்லது காய் பிடிக்கும்போது 15 லிட்டர் டேங்குக்கு 150 கிராம் பொட்டாசியம் நைட்ரேட் அல்லது பொட்டாசியம் சல்பேட் தெளியுங்கள்.
      sources: [model_written]
    - attributes: [sulphur]
      text:
        en: Sulphur sprays mainly control mildew and mites, so use one only as its label says, and not in great heat. As a nutrient, sulphur works better in the soil, as gypsum.
        hi: गंधक का छिड़काव मुख्य रूप से छाछिया रोग और माइट के लिए है; इसे लेबल के अनुसार लें और तेज़ गर्मी में नहीं। पोषण के लिए मिट्टी में जिप्सम बेहतर है।
        ta: கந்தகத் தெளிப்பு முக்கியமாகச் சாம்பல் நோய்க்கும் சிலந்திக்கும்தான்; லேபிளின்படி மட்டும், கடும் வெயிலைத் தவிர்த்துத் தெளியுங்கள். சத்துக்காக என்றால் மண்ணில் ஜிப்சம் இடுவதே நல்லது.
      sources: [model_written]
    - crops: [rice]
      text:
        en: For paddy, spray 150 grams of urea, 300 grams of 12-61-0 and 150 grams of potash per 15-litre tank at panicle initiation, and again ten days later.
        hi: धान में बाली बनना शुरू होने पर और दस दिन बाद, 15 लीटर की टंकी में 150 ग्राम यूरिया, 300 ग्राम 12-61-0 और 150 ग्राम पोटाश छिड़कें।
        ta: நெல்லில் கதிர் உருவாகும்போதும் பத்து நாள் கழித்தும், 15 லிட்டர் டேங்குக்கு 150 கிராம் யூரியா, 300 கிராம் 12-61-0, 150 கிராம் பொட்டாஷ் கலந்து தெளியுங்கள்.
      sources: [tnau_agriculture]
    - crops: [chickpea, pigeon_pea, green_gram, black_gram, lentil, pea, soybean, cowpea, guar, moth_bean]
      text:
        en: For pulses, soak 300 grams of DAP overnight, strain it into a 15-litre tank, and spray at flowering and a fortnight later.
        hi: दलहन के लिए 300 ग्राम डीएपी रात भर भिगोकर छानें और 15 लीटर की टंकी से फूल आने पर और दो हफ्ते बाद छिड़कें।
        ta: பயறு வகைக்கு 300 கிராம் டிஏபியை இரவு ஊறவைத்து வடிகட்டி, 15 லிட்டர் டேங்கில் கலந்து, பூக்கும்போதும் இரு வாரம் கழித்தும் தெளியுங்கள்.
      sources: [tnau_agriculture, model_written]
    - crops: [black_gram, green_gram, pigeon_pea]
      states: [Tamil Nadu, Puducherry]
      text:
        en: Spray 150 grams of TNAU Pulse Wonder per 15-litre tank, 2 kg an acre, once as flowering starts. It reduces flower shedding.
        hi: फूल शुरू होने पर एक बार 15 लीटर की टंकी में 150 ग्राम टीएनएयू पल्स वंडर छिड़कें; एकड़ में 2 किलो। इससे फूल कम झड़ते हैं।
        ta: பூக்கத் தொடங்கும்போது ஒருமுறை, 15 லிட்டர் டேங்குக்கு 150 கிராம் பயறு ஒண்டர் தெளியுங்கள்; ஏக்கருக்கு 2 கிலோ. பூ உதிர்வது குறையும்.
      sources: [tnau_agriculture]
    - crops: [groundnut]
      states: [Tamil Nadu, Puducherry]
      text:
        en: Spray 150 grams of TNAU Groundnut Rich per 15-litre tank, 2 kg an acre, at 35 days and again at 45. It improves pod filling.
        hi: 35 दिन पर और फिर 45 दिन पर 15 लीटर की टंकी में 150 ग्राम टीएनएयू ग्राउंडनट रिच छिड़कें; एकड़ में 2 किलो। फलियां अच्छी भरती हैं।
        ta: 35 மற்றும் 45 ஆம் நாளில், 15 லிட்டர் டேங்குக்கு 150 கிராம் நிலக்கடலை ரிச் தெளியுங்கள்; ஏக்கருக்கு 2 கிலோ. காய் நன்கு திரளும்.
      sources: [tnau_agriculture]
    - crops: [cotton]
      text:
        en: For cotton, spray 300 grams of potassium nitrate per 15-litre tank four times, a week apart, from the start of flowering.
        hi: कपास में फूल शुरू होने से हर हफ्ते, चार बार, 15 लीटर की टंकी में 300 ग्राम पोटैशियम नाइट्रेट छिड़कें।
        ta: பருத்தியில் பூக்கத் தொடங்கியது முதல் வாரம் ஒருமுறை, நான்கு முறை, 15 லிட்டர் டேங்குக்கு 300 கிராம் பொட்டாசியம் நைட்ரேட் தெளியுங்கள்.
      sources: [pau_kharif]
    - crops: [cotton]
      states: [Tamil Nadu, Puducherry]
      text:
        en: Spray 190 grams of TNAU Cotton Plus per 15-litre tank, 2.5 kg an acre, at flowering and again as bolls form. It reduces shedding.
        hi: फूल आने पर और फिर टिंडे बनते समय 15 लीटर की टंकी में 190 ग्राम टीएनएयू कॉटन प्लस छिड़कें; एकड़ में 2.5 किलो। झड़ना कम होता है।
        ta: பூக்கும்போதும் காய் பிடிக்கும்போதும், 15 லிட்டர் டேங்குக்கு 190 கிராம் பருத்தி பிளஸ் தெளியுங்கள்; ஏக்கருக்கு 2.5 கிலோ. சப்பை உதிர்வது குறையும்.
      sources: [tnau_agriculture]
    - crops: [maize]
      states: [Tamil Nadu, Puducherry]
      text:
        en: Spray 225 grams of TNAU Maize Maxim per 15-litre tank, 3 kg an acre, as tassels start and again at grain filling.
        hi: नर मंजरी निकलते समय और फिर दाना भरते समय 15 लीटर की टंकी में 225 ग्राम टीएनएयू मेज़ मैक्सिम छिड़कें; एकड़ में 3 किलो।
        ta: ஆண் பூ வரும்போதும் மணி பிடிக்கும்போதும், 15 லிட்டர் டேங்குக்கு 225 கிராம் மக்காச்சோள மேக்சிம் தெளியுங்கள்; ஏக்கருக்கு 3 கிலோ.
      sources: [tnau_agriculture]
    - crops: [sugarcane]
      states: [Tamil Nadu, Puducherry]
      text:
        en: 'Spray TNAU Sugarcane Booster three times: per 15-litre tank, 75 grams on day 45, 110 grams on day 60 and 150 grams on day 75.'
        hi: 'टीएनएयू गन्ना बूस्टर तीन बार छिड़कें: 15 लीटर की टंकी में 45 दिन पर 75 ग्राम, 60 दिन पर 110 ग्राम और 75 दिन पर 150 ग्राम।'
        ta: 'கரும்பு பூஸ்டரை மூன்று முறை தெளியுங்கள்: 15 லிட்டர் டேங்குக்கு 45 ஆம் நாள் 75 கிராம், 60 ஆம் நாள் 110 கிராம், 75 ஆம் நாள் 150 கிராம்.'
      sources: [tnau_agriculture]

- code: balanced_soluble_fertilizer
  category: fertilizer
  name: {en: NPK 19-19-19, hi: एनपीके 19-19-19, ta: என்பிகே 19-19-19}
  aliases: [19 19 19, 18 18 18, 20 20 20, '191919', all 19]
  facts:
    - text:
        en: Spray 75 grams of 19-19-19, or a similar balanced grade, per 15-litre tank in the evening while the crop is growing. An acre takes about ten tanks.
        hi: बढ़वार के समय 15 लीटर की टंकी में 75 ग्राम 19-19-19 या ऐसी ही संतुलित खाद शाम को छिड़कें। एक एकड़ में करीब दस टंकी लगती हैं।
        ta: வளர்ச்சிப் பருவத்தில் 15 லிட்டர் டேங்குக்கு 75 கிராம் 19-19-19 அல்லது அதுபோன்ற சமச்சீர் உரத்தை மாலையில் தெளியுங்கள். ஏக்கருக்குச் சுமார் பத்து டேங்க் தேவை.
      sources: [model_written]

- code: monopotassium_phosphate
  category: fertilizer
  name: {en: NPK 0-52-34, hi: एनपीके 0-52-34, ta: என்பிகே 0-52-34}
  aliases: [0 52 34, 00 52 34, 52 34, mkp]
  facts:
    - text:
        en: Spray 75 grams of 0-52-34 per 15-litre tank just before flowering, about ten tanks an acre. Do not mix it with calcium or zinc.
        hi: फूल आने से ठीक पहले 15 लीटर की टंकी में 75 ग्राम 0-52-34 छिड़कें; एकड़ में करीब दस टंकी। इसमें कैल्शियम या जिंक न मिलाएं।
        ta: பூப்பதற்குச் சற்று முன் 15 லிட்டர் டேங்குக்கு 75 கிராம் 0-52-34 தெளியுங்கள்; ஏக்கருக்குச் சுமார் பத்து டேங்க். கால்சியம், ஜிங்குடன் கலக்காதீர்கள்.
      sources: [model_written]

- code: soluble_potash
  category: fertilizer
  name: {en: soluble potash, hi: घुलनशील पोटाश, ta: கரையும் பொட்டாஷ்}
  aliases: [0 0 50, 00 00 50, 13 0 45, 13 00 45, potassium nitrate, potassium sulphate, sulphate of potash, पोटैशियम नाइट्रेट, பொட்டாசியம் நைட்ரேட்]
  facts:
    - text:
        en: Spray 150 grams of 13-0-45 or 0-0-50 per 15-litre tank in the evening while grain, fruit or bulbs are filling. An acre takes about ten tanks.
        hi: दाना, फल या कंद भरते समय 15 लीटर की टंकी में 150 ग्राम 13-0-45 या 0-0-50 शाम को छिड़कें। एक एकड़ में करीब दस टंकी लगती हैं।
        ta: மணி, காய் அல்லது கிழங்கு பெருக்கும்போது 15 லிட்டர் டேங்குக்கு 150 கிராம் 13-0-45 அல்லது 0-0-50 மாலையில் தெளியுங்கள். ஏக்கருக்குச் சுமார் பத்து டேங்க் தேவை.
      sources: [model_written]
    - crops: [cotton]
      text:
        en: In cotton, spray 300 grams of potassium nitrate, sold as 13-0-45, per 15-litre tank every week for four weeks from the start of flowering.
        hi: कपास में फूल शुरू होने से चार हफ्ते तक हर हफ्ते 15 लीटर की टंकी में 300 ग्राम पोटैशियम नाइट्रेट, यानी 13-0-45, छिड़कें।
        ta: பருத்தியில் பூக்கத் தொடங்கியது முதல் நான்கு வாரம், வாரந்தோறும் 15 லிட்டர் டேங்குக்கு 300 கிராம் பொட்டாசியம் நைட்ரேட், அதாவது 13-0-45, தெளியுங்கள்.
      sources: [pau_kharif]

- code: nano_urea
  category: fertilizer
  name: {en: nano urea, hi: नैनो यूरिया, ta: நானோ யூரியா}
  aliases: [nano dap, liquid urea, neno urea, नैनो डीएपी, नेनो यूरिया, நானோ டிஏபி, nano, neno, nano uria, नैनो, நானோ]
  facts:
    - text:
        en: Spray 30 to 60 ml of nano urea or nano DAP per 15-litre tank at tillering or branching, and again before flowering. Do not cut your soil fertilizer for it.
        hi: कल्ले या शाखा निकलते समय और फिर फूल से पहले 15 लीटर की टंकी में 30 से 60 मिली नैनो यूरिया या नैनो डीएपी छिड़कें। इसके भरोसे मिट्टी की खाद न घटाएं।
        ta: தூர் அல்லது கிளை விடும்போதும் பூக்கும் முன்பும், 15 லிட்டர் டேங்குக்கு 30 முதல் 60 மில்லி நானோ யூரியா அல்லது நானோ டிஏபி தெளியுங்கள். இதை நம்பி மண் உரத்தைக் குறைக்காதீர்கள்.
      sources: [model_written]
