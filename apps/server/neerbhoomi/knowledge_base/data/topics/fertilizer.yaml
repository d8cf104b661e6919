- code: soil_testing
  category: fertilizer
  name: {en: soil testing, hi: मिट्टी की जांच, ta: மண் பரிசோதனை}
  aliases: [soil test, test my soil, soil tested, soil sample, soil sampling, मिट्टी जांच, मिट्टी की जाँच, मिट्टी परीक्षण, मृदा परीक्षण, मिट्टी का नमूना, mitti ki janch, mitti jaanch, mitti parikshan, மண் மாதிரி, மண் ஆய்வு, mann parisothanai, soil analysis, soil lab, soil checking, mitti janch, mrida parikshan]
  facts:
    - text:
        en: Before adding fertilizer, take a slice of soil 15 centimetres deep from about ten spots across the field. Mix them, dry half a kilo in the shade and take it to the agriculture office or a soil laboratory.
        hi: खाद डालने से पहले खेत में करीब दस जगह से 15 सेंटीमीटर गहराई तक मिट्टी लें। सबको मिलाकर आधा किलो छाया में सुखाएं और कृषि कार्यालय या जांच प्रयोगशाला में दें।
        ta: உரம் இடும் முன் வயலில் பத்து இடங்களில் 15 சென்டிமீட்டர் ஆழம் வரை மண் எடுங்கள். அவற்றைக் கலந்து அரை கிலோவை நிழலில் உலர்த்தி, வேளாண் அலுவலகத்திலோ பரிசோதனை நிலையத்திலோ கொடுங்கள்.
      details:
        - en: Avoid bunds, manure heaps and the shade of trees.
          hi: मेड़, खाद के ढेर और पेड़ के नीचे से नमूना न लें।
          ta: வரப்பு, எருக்குவியல், மர நிழலில் மாதிரி எடுக்காதீர்கள்.
      sources: [model_written]
    - kinds: [topic.contact, topic.cost, topic.apply]
      text:
        en: Your block agriculture office or Krishi Vigyan Kendra takes soil samples and can tell you the nearest laboratory. The test is free under the Soil Health Card scheme.
        hi: मिट्टी का नमूना ब्लॉक का कृषि कार्यालय या कृषि विज्ञान केंद्र लेता है और पास की प्रयोगशाला भी बताता है। मृदा स्वास्थ्य कार्ड योजना में जांच मुफ्त है।
        ta: வட்டார வேளாண் அலுவலகம் அல்லது வேளாண் அறிவியல் நிலையத்தில் மண் மாதிரியைக் கொடுக்கலாம்; அருகிலுள்ள ஆய்வகத்தையும் சொல்வார்கள். மண்வள அட்டைத் திட்டத்தில் பரிசோதனை இலவசம்.
      sources: [model_written]

- code: organic_manure
  category: fertilizer
  name: {en: organic manure, hi: जैविक खाद, ta: இயற்கை உரம்}
  aliases: [organic fertilizer, farmyard manure, farm yard manure, fym, compost, cow dung, गोबर खाद, गोबर की खाद, कम्पोस्ट, देसी खाद, gobar khad, gobar ki khad, jaivik khad, தொழு உரம், மக்கு உரம், iyarkai uram, thozhu uram]
  facts:
    - text:
        en: Mix 4 to 5 tonnes of well-rotted manure an acre into the soil two or three weeks before sowing, and twice that for vegetables. Fresh dung brings termites and weeds.
        hi: बुवाई से दो-तीन हफ्ते पहले प्रति एकड़ 4 से 5 टन अच्छी सड़ी खाद मिट्टी में मिलाएं, और सब्ज़ियों में इसकी दोगुनी। कच्चे गोबर से दीमक और खरपतवार आते हैं।
        ta: விதைப்பதற்கு இரண்டு, மூன்று வாரம் முன் ஏக்கருக்கு 4 முதல் 5 டன் மக்கிய எருவை மண்ணில் கலக்குங்கள்; காய்கறிக்கு இரு மடங்கு. பச்சைச் சாணத்தால் கரையானும் களையும் வரும்.
      details:
        - en: To make compost, layer crop waste with dung, keep it moist and turn it monthly for three to four months.
          hi: कम्पोस्ट के लिए फसल के कचरे और गोबर की परतें लगाएं, नम रखें और तीन-चार महीने तक हर महीने पलटें।
          ta: மக்கு உரத்துக்குப் பயிர்க் கழிவையும் சாணத்தையும் அடுக்கி, ஈரமாக வைத்து, மூன்று நான்கு மாதம் மாதந்தோறும் புரட்டுங்கள்.
      sources: [model_written]

- code: vermicompost
  category: fertilizer
  name: {en: vermicompost, hi: केंचुआ खाद, ta: மண்புழு உரம்}
  aliases: [vermi compost, vermicomposting, वर्मी कम्पोस्ट, वर्मीकम्पोस्ट, kenchua khad, மண் புழு உரம், manpuzhu uram, vermi, earthworm, kechua khad, varmi compost, केंचुआ, மண்புழு]
  facts:
    - text:
        en: Fill a shaded bed with half-rotted dung and crop waste, add earthworms and keep it just moist for two to three months. Use 1 to 2 tonnes an acre.
        hi: छाया में बनी क्यारी में अधसड़ा गोबर और कचरा भरें, केंचुए छोड़ें और दो-तीन महीने हल्की नमी रखें। प्रति एकड़ 1 से 2 टन डालें।
        ta: நிழலான தொட்டியில் பாதி மக்கிய சாணமும் கழிவும் இட்டு, மண்புழுக்களை விட்டு, இரண்டு மூன்று மாதம் ஈரம் காத்திடுங்கள். ஏக்கருக்கு 1 முதல் 2 டன் இடுங்கள்.
      sources: [model_written]

- code: green_manure
  category: fertilizer
  name: {en: green manure, hi: हरी खाद, ta: பசுந்தாள் உரம்}
  aliases: [dhaincha, daincha, sunhemp, sunnhemp, ढैंचा, सनई, hari khad, தக்கைப்பூண்டு, சணப்பை, pasunthal uram, dhencha, dencha]
  facts:
    - text:
        en: Sow about 20 kg of dhaincha or sunn hemp an acre, and plough it in at 45 days, before it turns woody. It can replace about a quarter of the next crop's urea.
        hi: प्रति एकड़ करीब 20 किलो ढैंचा या सनई बोएं और 45 दिन पर, तना कड़ा होने से पहले मिट्टी में पलट दें। इससे अगली फसल का करीब एक चौथाई यूरिया बचता है।
        ta: ஏக்கருக்கு 20 கிலோ தக்கைப்பூண்டு அல்லது சணப்பை விதைத்து, 45 நாளில் மடக்கி உழுங்கள். அடுத்த பயிருக்கான யூரியாவில் கால் பங்கு மிச்சமாகும்.
      sources: [model_written]
    - kinds: [topic.contact, product.where]
      text:
        en: The block agriculture office usually sells dhaincha and sunn hemp seed at a subsidy before the monsoon. You need about 20 kg an acre.
        hi: ढैंचा और सनई का बीज आम तौर पर मानसून से पहले ब्लॉक के कृषि कार्यालय में अनुदान पर मिलता है। एक एकड़ में करीब 20 किलो लगता है।
        ta: தக்கைப்பூண்டு, சணப்பை விதை பொதுவாகப் பருவமழைக்கு முன் வட்டார வேளாண் அலுவலகத்தில் மானியத்தில் கிடைக்கும். ஏக்கருக்குச் சுமார் 20 கிலோ தேவை.
      sources: [model_written]

- code: biofertilizer
  category: fertilizer
  name: {en: biofertilizers, hi: जैव उर्वरक, ta: உயிர் உரம்}
  aliases: [biofertilizer, bio fertilizer, rhizobium, azospirillum, azotobacter, phosphobacteria, psb, राइजोबियम, एजोटोबैक्टर, அசோஸ்பைரில்லம், ரைசோபியம், பாஸ்போபாக்டீரியா, uyir uram, azophos, rhizobium culture, mycorrhiza, உயிர் உரங்கள், உயிர் உரமிடுதல்]
  facts:
    - text:
        en: Use Rhizobium for pulses, Azospirillum or Azotobacter for other crops, and phosphate bacteria for all. Coat 10 kg of seed with a 200 gram packet just before sowing, and do not mix it with chemicals.
        hi: दलहन में राइज़ोबियम, बाकी फसलों में एज़ोस्पिरिलम या एज़ोटोबैक्टर और सभी में पीएसबी लें। बुवाई से ठीक पहले 10 किलो बीज पर 200 ग्राम का पैकेट लगाएं और इसे रसायनों में न मिलाएं।
        ta: பயறுக்கு ரைசோபியம், மற்ற பயிருக்கு அசோஸ்பைரில்லம், எல்லாவற்றுக்கும் பாஸ்போபாக்டீரியா பயன்படுத்துங்கள். விதைக்கும் முன் 10 கிலோ விதைக்கு 200 கிராம் கலக்குங்கள்; இரசாயனங்களுடன் சேர்க்காதீர்கள்.
      sources: [model_written]

- code: dap_substitute
  category: fertilizer
  name: {en: substitutes for DAP, hi: डीएपी का विकल्प, ta: டிஏபிக்கு மாற்று}
  aliases: [instead of dap, single super phosphate, superphosphate, ssp, डीएपी की जगह, सुपर फास्फेट, एसएसपी, dap ki jagah, சூப்பர் பாஸ்பேட், டிஏபிக்கு பதில்]
  facts:
    - text:
        en: Three bags of single superphosphate with 20 kg of urea replace one bag of DAP. They also supply sulphur, which suits oilseeds and pulses.
        hi: डीएपी की एक बोरी की जगह सिंगल सुपर फॉस्फेट की तीन बोरी और 20 किलो यूरिया डालें। इससे गंधक भी मिलता है, जो तिलहन और दलहन के लिए अच्छा है।
        ta: ஒரு மூட்டை டிஏபிக்குப் பதில் மூன்று மூட்டை சூப்பர் பாஸ்பேட்டும் 20 கிலோ யூரியாவும் இடலாம். இதில் கிடைக்கும் கந்தகம் எண்ணெய் வித்துக்கும் பயறுக்கும் நல்லது.
      sources: [model_written]

- code: problem_soil
  category: fertilizer
  name: {en: 'salty, alkaline and acid soil', hi: 'ऊसर, खारी और अम्लीय मिट्टी', ta: 'களர், உவர், அமில மண்'}
  aliases: [saline soil, alkaline soil, sodic soil, acidic soil, acid soil, soil ph, ऊसर, क्षारीय मिट्टी, खारी मिट्टी, अम्लीय मिट्टी, usar, களர் நிலம், உவர் நிலம், களர் மண், உவர் மண், kalar nilam]
  facts:
    - text:
        en: 'Have the soil tested first: alkaline soil needs gypsum, acid soil needs lime, and salty soil needs flushing with good water and drainage. Green manure and compost help all three.'
        hi: 'पहले मिट्टी की जांच कराएं: क्षारीय मिट्टी में जिप्सम, अम्लीय में चूना, और खारी मिट्टी में मीठा पानी भरकर निकालना होता है। हरी खाद और कम्पोस्ट तीनों में मदद करते हैं।'
        ta: 'முதலில் மண் பரிசோதனை செய்யுங்கள்: களருக்கு ஜிப்சம், அமில மண்ணுக்குச் சுண்ணாம்பு, உவருக்கு நல்ல நீரைத் தேக்கி வடித்தல் தேவை. பசுந்தாள் உரமும் எருவும் மூன்றுக்கும் உதவும்.'
      sources: [model_written]

- code: natural_farming
  category: fertilizer
  name: {en: organic and natural farming, hi: जैविक और प्राकृतिक खेती, ta: இயற்கை விவசாயம்}
  aliases: [organic farming, natural farming, जैविक खेती, प्राकृतिक खेती, jaivik kheti, iyarkai vivasayam]
  facts:
    - text:
        en: Start on a small part of the farm, because yields often dip for two or three years. Feed the soil with compost, green manure and pulses in rotation, and manage pests with traps, neem and Trichoderma.
        hi: खेत के छोटे हिस्से से शुरू करें, क्योंकि दो-तीन साल उपज अक्सर घटती है। कम्पोस्ट, हरी खाद और दलहन के फसल चक्र से मिट्टी सुधारें और कीट-रोग के लिए ट्रैप, नीम और ट्राइकोडर्मा अपनाएं।
        ta: முதல் இரண்டு மூன்று ஆண்டு மகசூல் குறையலாம், எனவே சிறு பகுதியில் தொடங்குங்கள். எரு, பசுந்தாள், பயறுச் சுழற்சியால் மண்ணை வளப்படுத்தி, பொறி, வேம்பு, டிரைக்கோடெர்மாவால் பூச்சி நோயைக் கட்டுப்படுத்துங்கள்.
      details:
        - en: For an acre of jeevamrit, ferment 10 kg of dung, 10 litres of cow urine and 2 kg each of jaggery and pulse flour in 200 litres of water for three days.
          hi: एक एकड़ के जीवामृत के लिए 10 किलो गोबर, 10 लीटर गोमूत्र और 2 किलो गुड़ व उतना ही बेसन 200 लीटर पानी में तीन दिन सड़ाएं।
          ta: ஒரு ஏக்கர் ஜீவாமிர்தத்துக்கு 10 கிலோ சாணம், 10 லிட்டர் கோமியம், தலா 2 கிலோ வெல்லம், பயறு மாவை 200 லிட்டர் நீரில் மூன்று நாள் நொதிக்க விடுங்கள்.
      sources: [model_written]

- code: sulphur_nutrition
  category: fertilizer
  name: {en: sulphur and gypsum, hi: गंधक और जिप्सम, ta: கந்தகமும் ஜிப்சமும்}
  aliases: [sulphur, sulfur, gypsum, bentonite, सल्फर, गंधक, जिप्सम, gandhak, jipsam, salfar, கந்தகம், ஜிப்சம்]
  facts:
    - text:
        en: Oilseeds, pulses, onion and garlic need sulphur most, and about 100 kg of gypsum an acre at sowing supplies it. For groundnut, put 100 to 160 kg an acre beside the plants at flowering and hoe it in.
        hi: तिलहन, दलहन, प्याज़ और लहसुन को गंधक सबसे ज़्यादा चाहिए, जो बुवाई पर प्रति एकड़ करीब 100 किलो जिप्सम से मिल जाता है। मूंगफली में फूल आने पर प्रति एकड़ 100 से 160 किलो जिप्सम पौधों के पास डालकर गुड़ाई करें।
        ta: எண்ணெய் வித்து, பயறு, வெங்காயம், பூண்டுக்குக் கந்தகம் அதிகம் தேவை; விதைக்கும்போது ஏக்கருக்குச் சுமார் 100 கிலோ ஜிப்சம் இட்டால் போதும். நிலக்கடலைக்குப் பூக்கும்போது ஏக்கருக்கு 100 முதல் 160 கிலோ ஜிப்சம் இட்டு மண் அணையுங்கள்.
      details:
        - en: Single superphosphate also holds sulphur, so a field that got it needs less. The gypsum for reclaiming sodic soil is far more, and is set by a soil test.
          hi: सिंगल सुपर फॉस्फेट में भी गंधक होता है, इसलिए वह डाला हो तो ज़रूरत कम रहती है। ऊसर सुधार में जिप्सम कहीं ज़्यादा लगता है और उसकी मात्रा मिट्टी की जांच से तय होती है।
          ta: சூப்பர் பாஸ்பேட்டிலும் கந்தகம் உண்டு; அதை இட்ட வயலுக்குக் குறைவாகவே தேவை. களர் நிலத்தைச் சீராக்க மிக அதிக ஜிப்சம் தேவை; அளவை மண் பரிசோதனையே முடிவு செய்யும்.
      sources: [model_written]
    - crops: [groundnut]
      text:
        en: Give groundnut 160 kg of gypsum an acre, which is 1.6 kg a cent, at 40 to 45 days. Put it beside the plants on moist soil, and earth up.
        hi: मूंगफली में 40 से 45 दिन पर प्रति एकड़ 160 किलो, यानी प्रति सेंट 1.6 किलो जिप्सम दें। नम मिट्टी में पौधों के पास डालकर मिट्टी चढ़ाएं।
        ta: நிலக்கடலைக்கு 40 முதல் 45 நாளில் ஏக்கருக்கு 160 கிலோ, அதாவது சென்ட்டுக்கு 1.6 கிலோ ஜிப்சம் இடுங்கள். ஈர மண்ணில் செடி ஓரம் இட்டு மண் அணையுங்கள்.
      sources: [model_written]

- code: complex_fertilizer
  category: fertilizer
  name: {en: complex fertilizer, hi: मिश्रित खाद, ta: கூட்டு உரம்}
  aliases: [12 32 16, 10 26 26, 20 20 0 13]
  facts:
    - text:
        en: Give complex fertilizer at planting, in place of DAP. One bag of DAP has as much phosphate as 70 kg of 12-32-16, 90 kg of 10-26-26 or 115 kg of 20-20-0-13.
        hi: मिश्रित खाद बुवाई पर डीएपी की जगह दें। एक बोरी डीएपी जितना फास्फोरस 70 किलो 12-32-16, 90 किलो 10-26-26 या 115 किलो 20-20-0-13 में होता है।
        ta: கூட்டு உரத்தை டிஏபிக்குப் பதிலாக அடியுரமாக இடுங்கள். ஒரு மூட்டை டிஏபியின் மணிச்சத்து 70 கிலோ 12-32-16, 90 கிலோ 10-26-26 அல்லது 115 கிலோ 20-20-0-13 உரத்தில் உள்ளது.
      sources: [model_written]

- code: fertigation
  category: fertilizer
  name: {en: fertigation, hi: फर्टिगेशन, ta: நீர்வழி உரமிடல்}
  aliases: [fertilizer through drip, drip fertilizer, ड्रिप से खाद, drip se khad, உரப்பாசனம், சொட்டுநீரில் உரம்]
  facts:
    - text:
        en: Through drip, give only urea, white potash or fully soluble grades, split into weekly parts. Inject them in the middle of a watering, then flush with plain water.
        hi: ड्रिप से सिर्फ यूरिया, सफेद पोटाश या पूरी घुलने वाली खाद, हफ्तेवार हिस्सों में दें। खाद सिंचाई के बीच में छोड़ें और बाद में सादा पानी चलाएं।
        ta: சொட்டுநீரில் யூரியா, வெள்ளைப் பொட்டாஷ் அல்லது முழுதும் கரையும் உரங்களை மட்டும் வாராவாரம் பிரித்துக் கொடுங்கள். பாசனத்தின் நடுவில் செலுத்தி, பிறகு வெறும் நீரை ஓட விடுங்கள்.
      sources: [model_written]

- code: neem_cake
  category: fertilizer
  name: {en: neem cake, hi: नीम की खली, ta: வேப்பம் புண்ணாக்கு}
  aliases: [neem khali, neem ki khali, नीम खली, வேப்பம்பிண்ணாக்கு, வேப்பம் பிண்ணாக்கு]
  facts:
    - text:
        en: Mix 80 to 100 kg of neem cake an acre into the soil at the last ploughing. It feeds the crop slowly and discourages nematodes and soil insects.
        hi: आखिरी जुताई में 80 से 100 किलो नीम की खली प्रति एकड़ मिलाएं। यह धीरे-धीरे पोषण देती है और सूत्रकृमि व मिट्टी के कीड़े घटाती है।
        ta: கடைசி உழவில் ஏக்கருக்கு 80 முதல் 100 கிலோ வேப்பம் புண்ணாக்கு இடுங்கள். மெதுவாகச் சத்து தரும்; நூற்புழுவையும் மண் பூச்சிகளையும் குறைக்கும்.
      sources: [model_written]

- code: buying_fertilizer
  category: fertilizer
  name: {en: buying fertilizer, hi: खाद खरीदना, ta: உரம் வாங்குதல்}
  aliases: [fertilizer availability, availability of fertilizer, buy fertilizer, fertilizer shortage, fertilizer is not available, urea availability, urea shortage, buy urea, khad kahan, खाद कहां, यूरिया कहां, डीएपी कहां, உரம் எங்கே, உரம் கிடைக்கும் இடம்]
  facts:
    - text:
        en: Buy fertilizer with your Aadhaar at the cooperative society or a licensed dealer, and take a receipt. Report a shortage or overcharging to the block agriculture officer.
        hi: खाद सहकारी समिति या लाइसेंसी दुकान से आधार दिखाकर लें और रसीद लें। खाद न मिले या ज़्यादा दाम मांगें तो ब्लॉक के कृषि अधिकारी से शिकायत करें।
        ta: கூட்டுறவுச் சங்கம் அல்லது உரிமம் பெற்ற கடையில் ஆதாருடன் உரம் வாங்கி, ரசீது பெறுங்கள். தட்டுப்பாடோ கூடுதல் விலையோ இருந்தால் வட்டார வேளாண் அலுவலரிடம் புகார் செய்யுங்கள்.
      sources: [model_written]
