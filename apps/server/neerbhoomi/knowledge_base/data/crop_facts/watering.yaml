# General intervals. A crop in one of the farmer's fields gets that field's own day and amount.
- kinds: [water.first]
  crops: [wheat]
  text:
    en: Give wheat its first watering 20 to 25 days after sowing, when the crown roots form. Keep it light, and give urea after it.
    hi: गेहूं को पहला पानी बुवाई के 20 से 25 दिन बाद, शिखर जड़ निकलते समय दें। पानी हल्का रखें और उसके बाद यूरिया दें।
    ta: கோதுமைக்கு முதல் பாசனம் விதைத்த 20 முதல் 25 நாளில், கிரீட வேர் விடும்போது. லேசாகப் பாய்ச்சி, பிறகு யூரியா இடுங்கள்.
  sources: [model_written]

- kinds: [water.first]
  crops: [mustard, barley, linseed, taramira]
  text:
    en: Give mustard, barley or linseed the first watering about 30 to 35 days after sowing, before flowering.
    hi: सरसों, जौ या अलसी को पहला पानी बुवाई के करीब 30 से 35 दिन बाद, फूल से पहले दें।
    ta: கடுகு, பார்லி, ஆளிக்கு முதல் பாசனம் விதைத்த 30 முதல் 35 நாளில், பூக்கும் முன்.
  sources: [model_written]

- kinds: [water.first, water.schedule]
  crops: [chickpea, lentil, pea, grass_pea]
  text:
    en: Gram, lentil and pea need a light watering at about 40 to 45 days, just before flowering, and another as pods fill. Do not water in full flower or let water stand.
    hi: चना, मसूर और मटर को करीब 40 से 45 दिन पर, फूल से ठीक पहले, और फली भरते समय हल्का पानी दें। पूरे फूल में पानी न दें और पानी खड़ा न रहने दें।
    ta: கொண்டைக்கடலை, மசூர், பட்டாணிக்கு 40 முதல் 45 நாளில் பூக்கும் முன்பும், காய் பிடிக்கும்போதும் லேசாகப் பாய்ச்சுங்கள். முழுப் பூவில் வேண்டாம்; நீர் தேங்கக்கூடாது.
  sources: [model_written]

- kinds: [water.first, water.schedule]
  crops: [potato]
  text:
    en: Water potato lightly within a week of planting, then every 7 to 10 days, filling furrows only two thirds. It must not go dry while tubers form.
    hi: आलू को बुवाई के हफ़्ते भर में हल्का पानी दें, फिर हर 7 से 10 दिन पर, नालियां दो-तिहाई ही भरकर। कंद बनते समय सूखने न दें।
    ta: உருளைக்கு நட்ட ஒரு வாரத்துக்குள் லேசாகவும், பிறகு 7 முதல் 10 நாளுக்கு ஒருமுறை சாலில் மூன்றில் இரண்டு பங்கும் பாய்ச்சுங்கள். கிழங்கு பிடிக்கும்போது காயக்கூடாது.
  sources: [model_written]

- kinds: [water.schedule]
  crops: [sugarcane]
  text:
    en: Water sugarcane every 7 to 10 days while it is young and in summer, and every 15 to 20 days in cool weather. Tillering is when it must not go dry.
    hi: गन्ने को शुरू में और गर्मी में हर 7 से 10 दिन, और ठंड में हर 15 से 20 दिन पर पानी दें। कल्ले निकलते समय सूखने न दें।
    ta: கரும்புக்கு இளம் பருவத்திலும் கோடையிலும் 7 முதல் 10 நாளுக்கும், குளிர் காலத்தில் 15 முதல் 20 நாளுக்கும் ஒருமுறை பாய்ச்சுங்கள். தூர் கட்டும்போது காயக்கூடாது.
  sources: [model_written]

- kinds: [water.schedule]
  crops: [rice]
  text:
    en: Keep 2 to 5 centimetres of water in paddy, and refill two days after it has sunk in. Never let it dry from panicle formation to flowering.
    hi: धान में 2 से 5 सेंटीमीटर पानी रखें और सूखने के दो दिन बाद फिर भरें। बाली बनने से फूल आने तक खेत कभी सूखने न दें।
    ta: நெல்லில் 2 முதல் 5 சென்டிமீட்டர் நீர் நிறுத்தி, வடிந்த இரண்டு நாளில் மீண்டும் பாய்ச்சுங்கள். கதிர் உருவாவது முதல் பூக்கும் வரை காயவிடாதீர்கள்.
  sources: [model_written]

- kinds: [water.schedule]
  crops: [tomato, brinjal, chilli, capsicum, okra, cabbage, cauliflower, broccoli, cucumber, watermelon, muskmelon, pumpkin, bottle_gourd, bitter_gourd, ridge_gourd, snake_gourd, sponge_gourd, ash_gourd, pointed_gourd, round_gourd, ivy_gourd, onion, garlic]
  text:
    en: Water vegetables right after planting, then lightly every 4 to 6 days in summer and every 10 to 12 in winter. Keep the moisture even while they flower and fill.
    hi: सब्ज़ियों को लगाते ही पानी दें, फिर गर्मी में हर 4 से 6 दिन और सर्दी में हर 10 से 12 दिन पर हल्का पानी दें। फूल और फल के समय नमी एकसार रखें।
    ta: காய்கறிக்கு நட்டவுடனும், பிறகு கோடையில் 4 முதல் 6 நாளுக்கும், குளிரில் 10 முதல் 12 நாளுக்கும் ஒருமுறை லேசாகப் பாய்ச்சுங்கள். பூ, காய் பருவத்தில் ஈரம் சீராக இருக்கட்டும்.
  sources: [model_written]

- kinds: [water.schedule]
  crops: [green_gram, black_gram, cowpea, groundnut, sesame]
  text:
    en: In dry weather, water these short crops at sowing and then every 10 to 15 days. Flowering and pod filling matter most, and water must never stand.
    hi: सूखे मौसम में इन फसलों को बुवाई पर और फिर हर 10 से 15 दिन पर पानी दें। फूल और फली भरने का समय सबसे ज़रूरी है, और पानी कभी खड़ा न रहे।
    ta: மழை இல்லாதபோது இப்பயிர்களுக்கு விதைத்ததும், பிறகு 10 முதல் 15 நாளுக்கு ஒருமுறையும் பாய்ச்சுங்கள். பூ, காய் பிடிக்கும் பருவம் முக்கியம்; நீர் தேங்கக்கூடாது.
  sources: [model_written]

- kinds: [water.per_plant, water.schedule]
  crops: [banana]
  text:
    en: By drip, a banana plant needs about 5 to 10 litres a day for its first three months, 10 to 15 until the bunch comes, and 20 to 25 after that. By flooding, water weekly.
    hi: ड्रिप से केले के एक पौधे को पहले तीन महीने रोज़ करीब 5 से 10 लीटर, घौद आने तक 10 से 15 और उसके बाद 20 से 25 लीटर चाहिए। खुला पानी हर हफ़्ते दें।
    ta: சொட்டு நீரில் ஒரு வாழைக்கு முதல் மூன்று மாதம் தினமும் 5 முதல் 10 லிட்டரும், குலை தள்ளும் வரை 10 முதல் 15, பிறகு 20 முதல் 25 லிட்டரும் தேவை. வாய்க்கால் பாசனம் வாரம் ஒருமுறை.
  sources: [model_written]

- kinds: [water.per_plant, water.schedule]
  crops: [coconut]
  text:
    en: By drip, a grown coconut palm needs about 45 litres a day in cool months and 65 to 80 in summer. In basins, give about 300 litres a week.
    hi: ड्रिप से नारियल के बड़े पेड़ को ठंडे महीनों में रोज़ करीब 45 लीटर और गर्मी में 65 से 80 लीटर चाहिए। थाले में हर हफ़्ते करीब 300 लीटर दें।
    ta: சொட்டு நீரில் வளர்ந்த தென்னைக்குக் குளிர் மாதங்களில் தினமும் சுமார் 45 லிட்டரும், கோடையில் 65 முதல் 80 லிட்டரும் தேவை. பாத்தியில் வாரம் சுமார் 300 லிட்டர்.
  sources: [model_written]

- kinds: [water.per_plant]
  crops: [mango, citrus, guava, pomegranate, litchi, sapota, amla, ber, apple, pear, peach, plum, apricot, custard_apple, jackfruit, jamun, fig, cashew]
  text:
    en: By drip, a young fruit tree needs about 10 to 20 litres a day, and a bearing one 30 in winter and 60 or more in summer. Add your orchard, and I can give the exact amount.
    hi: ड्रिप से छोटे फलदार पेड़ को रोज़ करीब 10 से 20 लीटर, और फल देते पेड़ को सर्दी में 30 और गर्मी में 60 या ज़्यादा लीटर चाहिए। अपना बाग जोड़ें तो सही मात्रा बता दूँगी।
    ta: சொட்டு நீரில் இளம் பழ மரத்துக்குத் தினமும் 10 முதல் 20 லிட்டரும், காய்க்கும் மரத்துக்குக் குளிரில் 30, கோடையில் 60 லிட்டருக்கு மேலும் தேவை. தோட்டத்தைச் சேர்த்தால் சரியான அளவு சொல்வேன்.
  sources: [model_written]

- kinds: [water.stop]
  crops: [wheat, rice, barley, maize, sorghum, pearl_millet, finger_millet, small_millets, potato, onion, garlic, mustard, groundnut]
  text:
    en: Stop watering about 10 to 15 days before the harvest, so that the crop ripens and the soil firms.
    hi: कटाई या खुदाई से करीब 10 से 15 दिन पहले पानी बंद कर दें, ताकि फसल पके और ज़मीन सख्त हो जाए।
    ta: பயிர் முற்றி மண் இறுக, அறுவடைக்கு 10 முதல் 15 நாள் முன் நீரை நிறுத்துங்கள்.
  sources: [model_written]

- kinds: [water.stop]
  crops: [sugarcane, turmeric, ginger, cassava]
  text:
    en: Stop watering three to four weeks before the harvest.
    hi: कटाई या खुदाई से तीन-चार हफ़्ते पहले पानी बंद कर दें।
    ta: அறுவடைக்கு மூன்று நான்கு வாரம் முன் நீரை நிறுத்துங்கள்.
  sources: [model_written]
