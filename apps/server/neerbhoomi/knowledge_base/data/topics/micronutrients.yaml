- code: micronutrients
  category: fertilizer
  name: {en: micronutrients, hi: सूक्ष्म पोषक तत्व, ta: நுண்ணூட்டச் சத்து}
  aliases: [micronutrient, micro nutrient, micro nutrients, सूक्ष्म तत्व, माइक्रोन्यूट्रिएंट, நுண்ணூட்டம், நுண்ணூட்டக் கலவை, nunnoottam, sukshm poshak, suksham poshak, micronutrient mixture, trace elements, நுண் ஊட்டம்]
  facts:
    - text:
        en: 'Zinc is the one most often short: add 10 kg of 21 percent zinc sulphate an acre at sowing, apart from DAP. Add boron or iron only when a soil test or the leaves show a need.'
        hi: 'सबसे ज़्यादा कमी जिंक की होती है: बुवाई पर प्रति एकड़ 10 किलो 21 प्रतिशत वाला जिंक सल्फेट, डीएपी से अलग डालें। बोरॉन या लोहा तभी दें जब जांच या पत्तियों में कमी दिखे।'
        ta: 'துத்தநாகமே அதிகம் குறைகிறது: விதைக்கும்போது ஏக்கருக்கு 10 கிலோ 21 சதவீத ஜிங்க் சல்பேட்டை டிஏபியுடன் கலக்காமல் இடுங்கள். போரான், இரும்பைப் பற்றாக்குறை தெரிந்தால் மட்டும் இடுங்கள்.'
      sources: [model_written]
    - attributes: [zinc]
      text:
        en: Add 10 kg of zinc sulphate of the 21 percent grade an acre at sowing, apart from DAP. In a standing crop, spray 75 grams of zinc sulphate per 15-litre tank.
        hi: बुवाई पर 21 प्रतिशत वाला 10 किलो जिंक सल्फेट प्रति एकड़, डीएपी से अलग डालें। खड़ी फसल में 15 लीटर की टंकी में 75 ग्राम घोलकर छिड़कें।
        ta: விதைக்கும்போது ஏக்கருக்கு 21 சதவீத ஜிங்க் சல்பேட் 10 கிலோ, டிஏபியுடன் கலக்காமல் இடுங்கள். வளர்ந்த பயிரில் 15 லிட்டர் டேங்குக்கு 75 கிராம் தெளியுங்கள்.
      sources: [tnau_agriculture, pau_rabi, model_written]
    - attributes: [boron]
      text:
        en: For boron, spray 30 grams of borax per 15-litre tank as flowering starts. Add it to the soil only after a soil test, because a little too much harms the crop.
        hi: बोरॉन के लिए फूल शुरू होने पर 15 लीटर की टंकी में 30 ग्राम बोरेक्स छिड़कें। मिट्टी में इसे जांच के बाद ही डालें, क्योंकि थोड़ा भी ज़्यादा नुकसान करता है।
        ta: போரானுக்கு, பூக்கத் தொடங்கும்போது 15 லிட்டர் டேங்குக்கு 30 கிராம் போராக்ஸ் தெளியுங்கள். சிறிது கூடினாலும் பயிர் பாதிக்கும்; மண் பரிசோதனைக்குப் பிறகே மண்ணில் இடுங்கள்.
      sources: [tnau_horticulture, model_written]
    - attributes: [iron]
      text:
        en: If young leaves are yellow between green veins, spray 75 grams of ferrous sulphate per 15-litre tank two or three times, a week apart.
        hi: नए पत्ते हरी नसों के बीच पीले हों तो 15 लीटर की टंकी में 75 ग्राम फेरस सल्फेट हफ्ते-हफ्ते पर दो-तीन बार छिड़कें।
        ta: இளம் இலைகளில் நரம்புக்கு இடையே மஞ்சளாக இருந்தால், 15 லிட்டர் டேங்குக்கு 75 கிராம் பெரஸ் சல்பேட் வாரம் ஒருமுறை, இரண்டு மூன்று முறை தெளியுங்கள்.
      sources: [pau_kharif, model_written]
    - attributes: [spray]
      text:
        en: Spray a micronutrient mixture at the rate on its label, in the evening, during early growth and again before flowering. Do not mix it with phosphate fertilizer.
        hi: सूक्ष्म पोषक मिश्रण लेबल की मात्रा में शाम को, शुरुआती बढ़वार में और फिर फूल से पहले छिड़कें। इसे फास्फेट वाली खाद के साथ न मिलाएं।
        ta: நுண்ணூட்டக் கலவையை லேபிள் அளவில், இளம் பருவத்திலும் பூக்கும் முன்பும் மாலையில் தெளியுங்கள். பாஸ்பேட் உரத்துடன் கலக்காதீர்கள்.
      sources: [model_written]
    - crops: [citrus, guava, mango, papaya, pomegranate, litchi, sapota, amla, grapes, banana, apple]
      text:
        en: For fruit crops, spray 75 grams of zinc sulphate and 15 grams of borax per 15-litre tank on each new flush of leaves, two or three times a year.
        hi: फल वाली फसलों में नए पत्ते निकलने पर, साल में दो-तीन बार, 15 लीटर की टंकी में 75 ग्राम जिंक सल्फेट और 15 ग्राम बोरेक्स छिड़कें।
        ta: பழப் பயிர்களில் புதுத் தளிர் வரும்போது, ஆண்டுக்கு இரண்டு மூன்று முறை, 15 லிட்டர் டேங்குக்கு 75 கிராம் ஜிங்க் சல்பேட்டும் 15 கிராம் போராக்ஸும் தெளியுங்கள்.
      sources: [tnau_horticulture, model_written]
    - crops: [coconut]
      text:
        en: Give each bearing coconut palm 1 kg of coconut micronutrient mixture a year, mixed with manure in a moist basin.
        hi: फल देने वाले हर नारियल के पेड़ को साल में 1 किलो नारियल का सूक्ष्म पोषक मिश्रण, गोबर खाद में मिलाकर नम थाले में दें।
        ta: காய்க்கும் ஒவ்வொரு தென்னைக்கும் ஆண்டுக்கு 1 கிலோ தென்னை நுண்ணூட்டக் கலவையை எருவுடன் கலந்து, ஈரமான பாத்தியில் இடுங்கள்.
      sources: [tnau_horticulture, model_written]

- code: manganese_nutrition
  category: fertilizer
  name: {en: manganese sulphate, hi: मैंगनीज़ सल्फेट, ta: மாங்கனீசு சல்பேட்}
  aliases: [mnso 4, manganese, मैंगनीज, மாங்கனீசு]
  facts:
    - text:
        en: Spray 75 grams of manganese sulphate per 15-litre tank, up to four times a week apart, on sunny days. In wheat, start just before the first irrigation.
        hi: धूप वाले दिन 15 लीटर की टंकी में 75 ग्राम मैंगनीज़ सल्फेट हफ्ते-हफ्ते पर चार बार तक छिड़कें। गेहूं में पहली सिंचाई से ठीक पहले शुरू करें।
        ta: வெயில் நாளில் 15 லிட்டர் டேங்குக்கு 75 கிராம் மாங்கனீசு சல்பேட், வாரம் ஒருமுறை நான்கு முறை வரை தெளியுங்கள். கோதுமையில் முதல் பாசனத்துக்குச் சற்று முன் தொடங்குங்கள்.
      sources: [pau_rabi]

- code: magnesium_nutrition
  category: fertilizer
  name: {en: magnesium sulphate, hi: मैग्नीशियम सल्फेट, ta: மெக்னீசியம் சல்பேட்}
  aliases: [epsom salt, mgso 4, magnesium, मैग्नीशियम, மெக்னீசியம்]
  facts:
    - text:
        en: Spray 75 grams of magnesium sulphate per 15-litre tank when older leaves yellow between the veins. Repeat after a fortnight.
        hi: पुराने पत्ते नसों के बीच पीले हों तो 15 लीटर की टंकी में 75 ग्राम मैग्नीशियम सल्फेट छिड़कें। दो हफ्ते बाद दोहराएं।
        ta: முதிர்ந்த இலைகள் நரம்புக்கு இடையே மஞ்சளானால், 15 லிட்டர் டேங்குக்கு 75 கிராம் மெக்னீசியம் சல்பேட் தெளியுங்கள். இரு வாரம் கழித்து மீண்டும் தெளியுங்கள்.
      sources: [tnau_horticulture, model_written]
    - crops: [cotton]
      text:
        en: Against leaf reddening in cotton, spray 150 grams of magnesium sulphate per 15-litre tank at full bloom, and again after a fortnight.
        hi: कपास के पत्ते लाल होने से रोकने के लिए पूरे फूल पर और दो हफ्ते बाद 15 लीटर की टंकी में 150 ग्राम मैग्नीशियम सल्फेट छिड़कें।
        ta: பருத்தி இலை சிவப்பதைத் தடுக்க, முழுப் பூப்பின்போதும் இரு வாரம் கழித்தும் 15 லிட்டர் டேங்குக்கு 150 கிராம் மெக்னீசியம் சல்பேட் தெளியுங்கள்.
      sources: [pau_kharif]

- code: calcium_nutrition
  category: fertilizer
  name: {en: calcium nitrate, hi: कैल्शियम नाइट्रेट, ta: கால்சியம் நைட்ரேட்}
  aliases: [calcium spray]
  facts:
    - text:
        en: Spray 75 grams of calcium nitrate per 15-litre tank from fruit set, two or three times a fortnight apart. Do not mix it with phosphates or sulphates.
        hi: फल बनने से शुरू करके 15 लीटर की टंकी में 75 ग्राम कैल्शियम नाइट्रेट दो-दो हफ्ते पर दो-तीन बार छिड़कें। इसमें फास्फेट या सल्फेट न मिलाएं।
        ta: பிஞ்சு பிடித்தது முதல் 15 லிட்டர் டேங்குக்கு 75 கிராம் கால்சியம் நைட்ரேட், இரு வார இடைவெளியில் இரண்டு மூன்று முறை தெளியுங்கள். பாஸ்பேட், சல்பேட்டுடன் கலக்காதீர்கள்.
      sources: [model_written]

- code: biostimulants
  category: fertilizer
  name: {en: plant tonics, hi: पौधों के टॉनिक, ta: பயிர் டானிக்}
  aliases: [humic acid, humic, seaweed, sea weed, sagarika, sagrika, biovita, zyme, jaim, amino acid, biostimulant, ह्यूमिक, सागरिका, जाइम, बायोविटा, ஹியூமிக், கடற்பாசி]
  facts:
    - text:
        en: Seaweed, humic and similar tonics differ in strength, so use the amount on the label. Their benefit is small and uncertain, and they do not replace fertilizer.
        hi: समुद्री शैवाल, ह्यूमिक जैसे टॉनिक अलग-अलग ताकत के होते हैं, इसलिए लेबल वाली मात्रा ही लें। इनका फायदा थोड़ा और अनिश्चित है, और ये खाद की जगह नहीं लेते।
        ta: கடற்பாசி, ஹியூமிக் போன்ற டானிக்குகளின் அடர்த்தி மாறுபடும்; லேபிள் அளவையே பயன்படுத்துங்கள். இவற்றின் பலன் சிறிது, உறுதியற்றது; உரத்துக்கு ஈடாகாது.
      sources: [model_written]
