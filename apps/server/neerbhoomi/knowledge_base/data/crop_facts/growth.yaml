# Tillering, flowering, size and pruning. The crop guides hold the general advice on growth.
- kinds: [grow.tillering]
  crops: [wheat, barley]
  text:
    en: For more tillers in wheat or barley, irrigate at about three weeks, give the urea dose that is due, and remove weeds. Tonics cannot replace these.
    hi: गेहूं या जौ में ज़्यादा कल्लों के लिए करीब तीन हफ्ते पर पानी दें, यूरिया की तय खुराक डालें और खरपतवार निकालें। कोई टॉनिक इनकी जगह नहीं ले सकता।
    ta: கோதுமை, பார்லியில் அதிகத் தூர் கட்ட, சுமார் மூன்றாம் வாரம் நீர் பாய்ச்சி, உரிய யூரியாவை இட்டு, களை எடுங்கள். எந்த டானிக்கும் இதற்கு ஈடாகாது.
  sources: [model_written]

- kinds: [grow.tillering]
  crops: [rice]
  text:
    en: For more tillers in paddy, keep the water shallow, weed, and give the urea due at three weeks. If leaves look rusty, spray 75 grams of zinc sulphate per 15-litre tank.
    hi: धान में ज़्यादा कल्लों के लिए पानी कम रखें, निराई करें और तीन हफ्ते वाली यूरिया दें। पत्ते जंग जैसे दिखें तो 15 लीटर की टंकी में 75 ग्राम जिंक सल्फेट छिड़कें।
    ta: நெல்லில் அதிகத் தூர் கட்ட, நீரைக் குறைவாக வைத்து, களை எடுத்து, மூன்றாம் வார யூரியாவை இடுங்கள். இலை துருப்பிடித்தது போலிருந்தால் 15 லிட்டர் டேங்குக்கு 75 கிராம் ஜிங்க் சல்பேட் தெளியுங்கள்.
  sources: [tnau_agriculture, model_written]

- kinds: [grow.tillering]
  crops: [sugarcane]
  text:
    en: For more tillers in sugarcane, irrigate regularly through summer, give the due urea on moist soil and hoe after it. Earth up only when tillering has finished.
    hi: गन्ने में ज़्यादा कल्लों के लिए गर्मी भर नियमित पानी दें, नम मिट्टी में यूरिया की तय खुराक डालें और गुड़ाई करें। मिट्टी कल्ले निकल चुकने पर ही चढ़ाएं।
    ta: கரும்பில் அதிகத் தூர் கட்ட, கோடையில் தவறாமல் நீர் பாய்ச்சி, ஈர மண்ணில் உரிய யூரியா இட்டுக் கொத்திவிடுங்கள். தூர் கட்டி முடிந்த பிறகே மண் அணையுங்கள்.
  sources: [model_written]

- kinds: [grow.size, grow.general]
  crops: [wheat, barley, rice, maize, sorghum, pearl_millet, finger_millet]
  text:
    en: For fuller grain and a higher yield, spray 150 grams of potassium nitrate per 15-litre tank as the ears form. Do not let the soil dry while the grain fills.
    hi: मोटे दाने और ज़्यादा पैदावार के लिए बाली बनते समय 15 लीटर की टंकी में 150 ग्राम पोटैशियम नाइट्रेट छिड़कें। दाना भरते समय खेत सूखने न दें।
    ta: மணி திரண்டு மகசூல் கூட, கதிர் உருவாகும்போது 15 லிட்டர் டேங்குக்கு 150 கிராம் பொட்டாசியம் நைட்ரேட் தெளியுங்கள். மணி பிடிக்கும்போது வயலைக் காய விடாதீர்கள்.
  sources: [model_written]

- kinds: [grow.flowering, grow.size, grow.general]
  crops: [chickpea, pigeon_pea, green_gram, black_gram, lentil, pea, soybean, cowpea, guar, moth_bean]
  text:
    en: For more flowers and pods in pulses, soak 300 grams of DAP overnight, strain it into a 15-litre tank and spray in the evening at first flowering. Repeat after a fortnight.
    hi: दलहन में ज़्यादा फूल और फलियों के लिए 300 ग्राम डीएपी रात भर भिगोकर छानें और 15 लीटर की टंकी से फूल आते ही शाम को छिड़कें। दो हफ्ते बाद दोहराएं।
    ta: பயறு வகையில் பூவும் காயும் கூட, 300 கிராம் டிஏபியை இரவு ஊறவைத்து வடிகட்டி, 15 லிட்டர் டேங்கில் கலந்து பூக்கத் தொடங்கும்போது மாலையில் தெளியுங்கள். இரு வாரம் கழித்து மீண்டும் தெளியுங்கள்.
  sources: [tnau_agriculture, model_written]

- kinds: [grow.flowering, grow.general]
  crops: [tomato, brinjal, chilli, capsicum, okra]
  text:
    en: For more flowers and fruit in vegetables, spray 75 grams of 0-52-34 per 15-litre tank as buds appear. Water evenly, go easy on urea and pick regularly.
    hi: सब्ज़ियों में ज़्यादा फूल और फल के लिए कली आते समय 15 लीटर की टंकी में 75 ग्राम 0-52-34 छिड़कें। पानी एकसार दें, यूरिया कम रखें और तुड़ाई करते रहें।
    ta: காய்கறிகளில் பூவும் காயும் கூட, மொட்டு வரும்போது 15 லிட்டர் டேங்குக்கு 75 கிராம் 0-52-34 தெளியுங்கள். சீராக நீர் பாய்ச்சி, யூரியாவைக் குறைத்து, தவறாமல் பறியுங்கள்.
  sources: [model_written]

- kinds: [grow.flowering, grow.general]
  crops: [cucumber, watermelon, muskmelon, pumpkin, bottle_gourd, bitter_gourd, ridge_gourd, snake_gourd, sponge_gourd, ash_gourd, pointed_gourd, round_gourd]
  text:
    en: For more fruit on gourds and melons, pinch the main vine's tip so that side shoots grow, and dust female flowers with a fresh male flower. Avoid extra urea.
    hi: बेल वाली फसलों में ज़्यादा फल के लिए मुख्य बेल का सिरा तोड़ें ताकि शाखाएं निकलें, और ताज़ा नर फूल मादा फूलों पर छुआएं। फालतू यूरिया न दें।
    ta: கொடிப் பயிர்களில் காய் கூட, பக்கக் கிளை வர முதன்மைக் கொடியின் நுனியைக் கிள்ளி, புதிய ஆண் பூவைப் பெண் பூக்களில் ஒற்றுங்கள். கூடுதல் யூரியா வேண்டாம்.
  sources: [model_written]

- kinds: [grow.size]
  crops: [tomato, brinjal, chilli, capsicum, okra, cucumber, watermelon, muskmelon, pumpkin, bottle_gourd, bitter_gourd, ridge_gourd, snake_gourd, sponge_gourd, ash_gourd, pointed_gourd, round_gourd, mango, citrus, guava, pomegranate, papaya, grapes, litchi, ber, sapota, amla]
  text:
    en: For bigger fruit, spray 150 grams of potassium nitrate per 15-litre tank after fruit set, and again a fortnight later. Keep the soil evenly moist and remove misshapen fruit.
    hi: बड़े फल के लिए फल बनने के बाद 15 लीटर की टंकी में 150 ग्राम पोटैशियम नाइट्रेट छिड़कें और दो हफ्ते बाद दोहराएं। नमी एकसार रखें और टेढ़े फल हटा दें।
    ta: காய் பெருக்க, பிஞ்சு பிடித்த பின் 15 லிட்டர் டேங்குக்கு 150 கிராம் பொட்டாசியம் நைட்ரேட் தெளித்து, இரு வாரம் கழித்து மீண்டும் தெளியுங்கள். சீரான ஈரம் காத்து, கோணல் காய்களை நீக்குங்கள்.
  sources: [model_written]

- kinds: [grow.size, grow.general]
  crops: [onion, garlic, potato, turmeric, ginger, cassava, sweet_potato, colocasia]
  text:
    en: For bigger bulbs and tubers, spray 150 grams of potassium sulphate, sold as 0-0-50, per 15-litre tank once swelling starts. Stop urea then, and keep the moisture even.
    hi: बड़े कंद के लिए गांठ बनना शुरू होने पर 15 लीटर की टंकी में 150 ग्राम पोटैशियम सल्फेट, यानी 0-0-50, छिड़कें। तब यूरिया बंद करें और नमी एकसार रखें।
    ta: கிழங்கு பெருக்கத் தொடங்கியதும் 15 லிட்டர் டேங்குக்கு 150 கிராம் பொட்டாசியம் சல்பேட், அதாவது 0-0-50, தெளியுங்கள். அப்போது யூரியாவை நிறுத்தி, சீரான ஈரம் காத்திடுங்கள்.
  sources: [model_written]

- kinds: [grow.flowering, grow.size, grow.general]
  crops: [cotton]
  text:
    en: For more and bigger cotton bolls, spray 300 grams of potassium nitrate per 15-litre tank four times, a week apart, from the start of flowering.
    hi: कपास में ज़्यादा और बड़े टिंडों के लिए फूल शुरू होने से हर हफ्ते, चार बार, 15 लीटर की टंकी में 300 ग्राम पोटैशियम नाइट्रेट छिड़कें।
    ta: பருத்தியில் காய்கள் கூடவும் பெருக்கவும், பூக்கத் தொடங்கியது முதல் வாரம் ஒருமுறை, நான்கு முறை, 15 லிட்டர் டேங்குக்கு 300 கிராம் பொட்டாசியம் நைட்ரேட் தெளியுங்கள்.
  sources: [pau_kharif]

- kinds: [grow.flowering, grow.size, grow.general]
  crops: [groundnut]
  text:
    en: For full groundnut pods, put 160 kg of gypsum an acre beside the plants at 40 to 45 days and earth up. Keep the soil moist from flowering to pod filling.
    hi: मूंगफली की भरी फलियों के लिए 40 से 45 दिन पर 160 किलो जिप्सम प्रति एकड़ पौधों के पास डालकर मिट्टी चढ़ाएं। फूल से दाना भरने तक नमी रखें।
    ta: நிலக்கடலையில் காய் திரள, 40 முதல் 45 நாளில் ஏக்கருக்கு 160 கிலோ ஜிப்சம் இட்டு மண் அணையுங்கள். பூப்பது முதல் பருப்பு பிடிக்கும் வரை ஈரம் காத்திடுங்கள்.
  sources: [tnau_agriculture, model_written]

- kinds: [grow.flowering, grow.size, grow.general]
  crops: [mustard, sesame, sunflower]
  text:
    en: For better seed set in oilseeds, spray 30 grams of borax per 15-litre tank as flowering starts. Avoid dry soil then, and spray no insecticide while bees are working.
    hi: तिलहन में अच्छे दाने के लिए फूल शुरू होने पर 15 लीटर की टंकी में 30 ग्राम बोरेक्स छिड़कें। तब खेत सूखने न दें और मधुमक्खियों के समय कीटनाशक न छिड़कें।
    ta: எண்ணெய் வித்துகளில் விதை நன்கு பிடிக்க, பூக்கத் தொடங்கும்போது 15 லிட்டர் டேங்குக்கு 30 கிராம் போராக்ஸ் தெளியுங்கள். அப்போது மண் காயக் கூடாது; தேனீ வரும் நேரம் பூச்சிக்கொல்லி வேண்டாம்.
  sources: [model_written]

- kinds: [grow.size, grow.general]
  crops: [sugarcane]
  text:
    en: For thick, heavy cane, finish the urea before earthing up, never let it go dry in summer, and tie the clumps before they lodge.
    hi: मोटे, भारी गन्ने के लिए यूरिया मिट्टी चढ़ाने से पहले पूरी करें, गर्मी में खेत सूखने न दें और गिरने से पहले बंधाई करें।
    ta: கரும்பு தடித்து எடை கூட, மண் அணைக்கும் முன் யூரியாவை முடித்து, கோடையில் காய விடாமல், சாயும் முன் விட்டம் கட்டுங்கள்.
  sources: [model_written]

- kinds: [grow.general, sow.guide]
  crops: [sugarcane]
  attributes: [ratoon]
  text:
    en: For a good ratoon, cut healthy cane at ground level, irrigate, hoe between the rows and fill the gaps with setts. Give a quarter more urea than for planted cane.
    hi: अच्छी पेड़ी के लिए स्वस्थ गन्ना ज़मीन से सटाकर काटें, पानी दें, गुड़ाई करें और खाली जगह भरें। यूरिया बावक गन्ने से एक चौथाई ज़्यादा दें।
    ta: நல்ல மறுதாம்புக்கு, நோயற்ற கரும்பைத் தரையோடு வெட்டி, நீர் பாய்ச்சி, இடையுழவு செய்து, போக்கிடங்களை நிரப்புங்கள். நடவுக் கரும்பைவிடக் கால் பங்கு கூடுதல் யூரியா இடுங்கள்.
  sources: [pau_kharif, model_written]

- kinds: [grow.flowering]
  crops: [mango]
  text:
    en: If mango has not flowered by February, spray 150 grams of potassium nitrate per 15-litre tank. Give no water or urea for two months before flowering, and resume after fruit set.
    hi: आम में फरवरी तक बौर न आए तो 15 लीटर की टंकी में 150 ग्राम पोटैशियम नाइट्रेट छिड़कें। बौर से दो महीने पहले पानी और यूरिया रोकें, और फल बनने पर फिर दें।
    ta: மா பிப்ரவரிக்குள் பூக்காவிட்டால் 15 லிட்டர் டேங்குக்கு 150 கிராம் பொட்டாசியம் நைட்ரேட் தெளியுங்கள். பூப்பதற்கு இரண்டு மாதம் முன் நீரையும் யூரியாவையும் நிறுத்தி, பிஞ்சு பிடித்த பின் தொடருங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [grow.flowering, grow.general]
  crops: [citrus, guava, pomegranate]
  text:
    en: To bring bearing trees into flower, hold back water for four to six weeks before the flowering season. Then prune lightly, manure them and restart with a light irrigation.
    hi: फल देने वाले पेड़ों में फूल लाने के लिए बहार से पहले चार से छह हफ्ते पानी रोकें। फिर हल्की छंटाई करें, खाद दें और हल्की सिंचाई से शुरू करें।
    ta: காய்க்கும் மரங்கள் பூக்க, பூப்பருவத்துக்கு முன் நான்கு முதல் ஆறு வாரம் நீரை நிறுத்துங்கள். பிறகு லேசாகக் கவாத்து செய்து, உரமிட்டு, லேசாக நீர் பாய்ச்சுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [grow.size, grow.general]
  crops: [banana]
  text:
    en: For a heavier banana bunch, cut off the male bud after the last hand opens and spray the bunch with 150 grams of potassium sulphate per 15-litre tank.
    hi: केले की भारी घौद के लिए आखिरी हत्था खुलने पर नर फूल काट दें और घौद पर 15 लीटर की टंकी में 150 ग्राम पोटैशियम सल्फेट छिड़कें।
    ta: வாழைத்தார் எடை கூட, கடைசிச் சீப்பு விரிந்ததும் ஆண் பூவை ஒடித்து, 15 லிட்டர் டேங்குக்கு 150 கிராம் பொட்டாசியம் சல்பேட் கலந்து தாரில் தெளியுங்கள்.
  sources: [model_written]

- kinds: [grow.flowering, grow.size, grow.general]
  crops: [coconut]
  text:
    en: For more and bigger coconuts, give the full potash dose and water through summer. Feed 200 ml of TNAU coconut tonic through a root every six months.
    hi: ज़्यादा और बड़े नारियल के लिए पोटाश की पूरी खुराक दें और गर्मी भर पानी दें। हर छह महीने में 200 मिली टीएनएयू नारियल टॉनिक जड़ से पिलाएं।
    ta: தேங்காய் கூடவும் பெருக்கவும், முழு அளவு பொட்டாஷ் இட்டு, கோடையில் நீர் பாய்ச்சுங்கள். ஆறு மாதத்துக்கு ஒருமுறை 200 மில்லி வேளாண் பல்கலைக்கழகத் தென்னை டானிக்கை வேர் மூலம் செலுத்துங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [grow.general, grow.flowering, grow.size]
  crops: [jasmine, rose, marigold, tuberose, chrysanthemum]
  text:
    en: For more and bigger flowers, spray 75 grams of 19-19-19 per 15-litre tank every fortnight in the evening. Remove faded blooms and water evenly.
    hi: ज़्यादा और बड़े फूलों के लिए हर दो हफ्ते शाम को 15 लीटर की टंकी में 75 ग्राम 19-19-19 छिड़कें। मुरझाए फूल हटाते रहें और पानी एकसार दें।
    ta: பூக்கள் கூடவும் பெருக்கவும், இரு வாரத்துக்கு ஒருமுறை மாலையில் 15 லிட்டர் டேங்குக்கு 75 கிராம் 19-19-19 தெளியுங்கள். வாடிய பூக்களை நீக்கி, சீராக நீர் பாய்ச்சுங்கள்.
  sources: [model_written]

- kinds: [grow.general]
  crops: [ivy_gourd, lablab, broccoli, turnip]
  text:
    en: If growth is weak, remove weeds, keep the moisture even and spray 75 grams of 19-19-19 per 15-litre tank in the evening. Repeat after a fortnight.
    hi: बढ़वार कमज़ोर हो तो खरपतवार निकालें, नमी एकसार रखें और शाम को 15 लीटर की टंकी में 75 ग्राम 19-19-19 छिड़कें। दो हफ्ते बाद दोहराएं।
    ta: வளர்ச்சி குறைவாக இருந்தால் களை எடுத்து, சீரான ஈரம் காத்து, மாலையில் 15 லிட்டர் டேங்குக்கு 75 கிராம் 19-19-19 தெளியுங்கள். இரு வாரம் கழித்து மீண்டும் தெளியுங்கள்.
  sources: [model_written]

- kinds: [grow.general]
  crops: [berseem, lucerne]
  text:
    en: For quick regrowth of berseem or lucerne, cut a few fingers above the ground and irrigate after every cutting. They need superphosphate at sowing more than urea.
    hi: बरसीम या रिजके की तेज़ बढ़वार के लिए ज़मीन से कुछ उंगल ऊपर काटें और हर कटाई के बाद पानी दें। इन्हें यूरिया से ज़्यादा बुवाई पर सुपर फास्फेट चाहिए।
    ta: பெர்சீம், குதிரைமசால் விரைவாகத் தழைக்க, தரைக்குச் சில விரல் மேலே அறுத்து, ஒவ்வொரு அறுப்புக்குப் பின்னும் நீர் பாய்ச்சுங்கள். யூரியாவைவிட அடியுரமாகச் சூப்பர் பாஸ்பேட்டே தேவை.
  sources: [model_written]

- kinds: [grow.general, harvest.yield]
  crops: [mint]
  attributes: [oil]
  text:
    en: For the most mentha oil, harvest as flowering begins, on a sunny day after a dry spell. An acre gives 100 to 125 quintals of herb, with 0.5 to 0.75 percent oil.
    hi: मेंथा से सबसे ज़्यादा तेल के लिए फूल शुरू होते ही, सूखे खेत में धूप वाले दिन काटें। एक एकड़ से 100 से 125 क्विंटल हरी फसल मिलती है, जिसमें 0.5 से 0.75 प्रतिशत तेल होता है।
    ta: புதினாவில் அதிக எண்ணெய் பெற, பூக்கத் தொடங்கும்போது வயல் காய்ந்த வெயில் நாளில் அறுங்கள். ஏக்கருக்கு 100 முதல் 125 குவிண்டால் தழை கிடைக்கும்; அதில் 0.5 முதல் 0.75 சதவீதம் எண்ணெய் இருக்கும்.
  sources: [pau_rabi, model_written]

- kinds: [grow.general, grow.size]
  crops: [apple]
  text:
    en: For bigger, better-coloured apples, thin each cluster to one or two fruits soon after fruit set. Mulch, water in dry spells, and prune so that light reaches inside.
    hi: बड़े और अच्छे रंग के सेब के लिए फल बनते ही हर गुच्छे में एक-दो फल छोड़ें। मल्च बिछाएं, सूखे में पानी दें और छंटाई ऐसे करें कि धूप अंदर पहुंचे।
    ta: ஆப்பிள் பெருத்து நிறம் பெற, பிஞ்சு பிடித்ததும் கொத்துக்கு ஓரிரு காய் மட்டும் விடுங்கள். மூடாக்கு இட்டு, வறட்சியில் நீர் பாய்ச்சி, உள்ளே வெயில் படும்படி கவாத்து செய்யுங்கள்.
  sources: [model_written]

- kinds: [grow.excess]
  crops: [wheat, rice, cotton, castor, soybean, chickpea, pigeon_pea, groundnut, tomato, brinjal, chilli, capsicum, okra]
  text:
    en: If the crop is growing too leafy or tall, give no more urea and lengthen the gap between irrigations. Use a growth retardant only if its label names your crop.
    hi: फसल ज़रूरत से ज़्यादा बढ़ रही हो तो यूरिया बंद करें और सिंचाई का अंतर बढ़ाएं। बढ़वार रोकने की दवा तभी लें जब लेबल पर आपकी फसल लिखी हो।
    ta: பயிர் அளவுக்கு மீறித் தழைத்தால் யூரியாவை நிறுத்தி, பாசன இடைவெளியைக் கூட்டுங்கள். லேபிளில் உங்கள் பயிர் இருந்தால் மட்டுமே வளர்ச்சித் தடுப்பு மருந்து பயன்படுத்துங்கள்.
  sources: [model_written]
