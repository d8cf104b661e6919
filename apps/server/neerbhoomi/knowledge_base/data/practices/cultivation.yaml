- code: seed_cereal
  text:
    en: Coat the seed with Trichoderma or a seed fungicide as its label says, then with Azotobacter or Azospirillum, and dry it in the shade.
    hi: बीज को लेबल के अनुसार ट्राइकोडर्मा या फफूंदनाशक से, फिर एज़ोटोबैक्टर या एज़ोस्पिरिलम से उपचारित करके छाया में सुखाएं।
    ta: லேபிளில் உள்ளபடி டிரைக்கோடெர்மா அல்லது பூஞ்சாணக்கொல்லியாலும், பிறகு அசோஸ்பைரில்லத்தாலும் விதை நேர்த்தி செய்து நிழலில் உலர்த்துங்கள்.
- code: seed_rice
  text:
    en: Remove the seed that floats, soak the rest overnight with Pseudomonas or Trichoderma, and let it sprout under a wet sack.
    hi: पानी में तैरने वाला बीज हटा दें, बाकी को स्यूडोमोनास या ट्राइकोडर्मा के घोल में रात भर भिगोएं और गीली बोरी में अंकुरित होने दें।
    ta: மிதக்கும் விதைகளை நீக்கி, மீதியை சூடோமோனாஸ் அல்லது டிரைக்கோடெர்மா கலந்த நீரில் இரவு முழுவதும் ஊறவைத்து, ஈரச் சாக்கில் முளை கட்டுங்கள்.
- code: seed_legume
  text:
    en: Coat the seed with Trichoderma, then with the crop's own Rhizobium and phosphate bacteria, and sow it the same day.
    hi: बीज को पहले ट्राइकोडर्मा से, फिर इसी फसल के राइज़ोबियम और पीएसबी कल्चर से उपचारित करके उसी दिन बोएं।
    ta: விதையை முதலில் டிரைக்கோடெர்மாவாலும், பிறகு இந்தப் பயிருக்கான ரைசோபியம், பாஸ்போபாக்டீரியாவாலும் நேர்த்தி செய்து அன்றே விதையுங்கள்.
- code: seed_trichoderma
  text:
    en: Use certified seed, and coat it with Trichoderma as the label says unless it is already treated.
    hi: प्रमाणित बीज लें, और वह पहले से उपचारित न हो तो लेबल के अनुसार ट्राइकोडर्मा लगाएं।
    ta: சான்று பெற்ற விதையை வாங்கி, அது ஏற்கெனவே நேர்த்தி செய்யப்படவில்லை என்றால் லேபிளில் உள்ளபடி டிரைக்கோடெர்மா கலந்து விதையுங்கள்.
- code: seed_nursery
  text:
    en: Coat the seed with Trichoderma and raise the seedlings on raised beds or in trays under an insect net.
    hi: बीज को ट्राइकोडर्मा से उपचारित करें और पौध ऊंची क्यारी या ट्रे में जाली के नीचे तैयार करें।
    ta: விதையை டிரைக்கோடெர்மாவால் நேர்த்தி செய்து, மேட்டுப்பாத்தி அல்லது குழித்தட்டில் பூச்சி வலையின் கீழ் நாற்று வளர்த்திடுங்கள்.
- code: seed_setts
  text:
    en: Cut setts from a healthy crop and dip them in Trichoderma or a sett fungicide, as its label says, before planting.
    hi: स्वस्थ फसल से टुकड़े काटें और लगाने से पहले लेबल के अनुसार ट्राइकोडर्मा या फफूंदनाशक के घोल में डुबोएं।
    ta: நோயில்லாத பயிரிலிருந்து கரணை வெட்டி, நடும் முன் லேபிளில் உள்ளபடி டிரைக்கோடெர்மா அல்லது பூஞ்சாணக்கொல்லிக் கரைசலில் நனையுங்கள்.
- code: seed_tuber
  text:
    en: Plant sound, sprouted seed from a disease-free crop, treated with Trichoderma and dried in the shade.
    hi: रोगमुक्त फसल के साबुत, अंकुरित कंद ट्राइकोडर्मा से उपचारित करके और छाया में सुखाकर लगाएं।
    ta: நோயில்லாத, முளைவிட்ட விதைக் கிழங்கை டிரைக்கோடெர்மாவால் நேர்த்தி செய்து நிழலில் உலர்த்தி நடுங்கள்.
- code: seed_banana
  text:
    en: Plant tissue-culture plants, or sword suckers with the roots pared off and dipped in Pseudomonas.
    hi: टिशू कल्चर के पौधे लगाएं, या तलवार जैसी पत्ती वाली पुत्तियां जड़ छीलकर और स्यूडोमोनास में डुबोकर लगाएं।
    ta: திசு வளர்ப்புக் கன்றுகளை, அல்லது வேர் சீவி சூடோமோனாஸில் நனைத்த ஈட்டி இலைக் கன்றுகளை நடுங்கள்.
- code: seed_sapling
  text:
    en: Buy healthy plants from a registered nursery and mix rotted manure and Trichoderma into each pit.
    hi: पंजीकृत नर्सरी से स्वस्थ पौधे लें और हर गड्ढे में सड़ी गोबर खाद और ट्राइकोडर्मा मिलाएं।
    ta: பதிவு பெற்ற நாற்றங்காலில் நல்ல கன்றுகளை வாங்கி, ஒவ்வொரு குழியிலும் மக்கிய எருவும் டிரைக்கோடெர்மாவும் கலந்து நடுங்கள்.
- code: grow_cereal
  text:
    en: For more tillers give each urea dose on time in moist, weed-free soil, and for fuller grain spray potassium nitrate at 150 grams per 15-litre tank when the ears form.
    hi: ज़्यादा कल्लों के लिए यूरिया समय पर, नम और साफ खेत में डालें, और मोटे दाने के लिए बाली बनते समय 15 लीटर की टंकी में 150 ग्राम पोटैशियम नाइट्रेट छिड़कें।
    ta: அதிக தூருக்கு களையில்லாத ஈர மண்ணில் நேரத்தில் யூரியா இடுங்கள்; மணி நன்கு பிடிக்க கதிர் உருவாகும்போது 15 லிட்டர் டேங்குக்கு 150 கிராம் பொட்டாசியம் நைட்ரேட் தெளியுங்கள்.
- code: grow_thinning
  text:
    en: Thin to one strong plant a hill, keep the first month free of weeds and give each urea dose on moist soil.
    hi: एक जगह एक ही मज़बूत पौधा रखें, पहले महीने खरपतवार न होने दें और यूरिया हमेशा नम मिट्टी में डालें।
    ta: குத்துக்கு ஒரு நல்ல செடி மட்டும் விட்டு, முதல் மாதம் களையின்றி வைத்து, ஈர மண்ணில் யூரியா இடுங்கள்.
- code: grow_pulse
  text:
    en: For more pods spray strained DAP solution at 300 grams per 15-litre tank in the evening when flowering starts and 15 days later; extra urea only makes leaves.
    hi: ज़्यादा फलियों के लिए फूल शुरू होने पर और 15 दिन बाद शाम को 15 लीटर की टंकी में 300 ग्राम डीएपी का छना घोल छिड़कें; ज़्यादा यूरिया से सिर्फ पत्ते बढ़ते हैं।
    ta: அதிக காய்க்கு, பூக்கத் தொடங்கும்போதும் 15 நாள் கழித்தும் 15 லிட்டர் டேங்குக்கு 300 கிராம் டிஏபி கரைசலை வடிகட்டி மாலையில் தெளியுங்கள்; அதிக யூரியா இலையை மட்டுமே வளர்க்கும்.
- code: grow_groundnut
  text:
    en: For full pods apply gypsum and earth up at about 45 days, then keep the soil moist and do not disturb it.
    hi: भरी फलियों के लिए करीब 45 दिन पर जिप्सम डालकर मिट्टी चढ़ाएं, फिर नमी बनाए रखें और मिट्टी न छेड़ें।
    ta: காய் திரட்சியாக வர 45 நாளில் ஜிப்சம் இட்டு மண் அணைத்து, பிறகு மண்ணைக் கிளறாமல் ஈரம் காத்திடுங்கள்.
- code: grow_oilseed
  text:
    en: Thin the crop at about three weeks, supply sulphur, and spare the bees by not spraying during flowering.
    hi: करीब तीन हफ्ते पर घने पौधे निकालें, गंधक दें और मधुमक्खियों को बचाने के लिए फूल के समय दवा न छिड़कें।
    ta: மூன்று வாரத்தில் பயிர் கலைத்து, கந்தகம் இட்டு, தேனீக்களைக் காக்க பூக்கும்போது மருந்து தெளிப்பதைத் தவிருங்கள்.
- code: grow_cotton
  text:
    en: For more and bigger bolls spray potassium nitrate at 300 grams per 15-litre tank weekly, up to four times from the start of flowering.
    hi: ज़्यादा और बड़े टिंडों के लिए फूल शुरू होने से हर हफ्ते, चार बार तक, 15 लीटर की टंकी में 300 ग्राम पोटैशियम नाइट्रेट छिड़कें।
    ta: அதிக, பெரிய காய்களுக்குப் பூக்கத் தொடங்கியதும் வாரம் ஒருமுறை, நான்கு முறை வரை, 15 லிட்டர் டேங்குக்கு 300 கிராம் பொட்டாசியம் நைட்ரேட் தெளியுங்கள்.
- code: grow_sugarcane
  text:
    en: For thick cane fill the gaps early, finish the urea by earthing up, mulch with trash and tie the canes before they lodge.
    hi: मोटे गन्ने के लिए खाली जगह जल्दी भरें, मिट्टी चढ़ाने तक पूरा यूरिया दे दें, सूखी पत्ती बिछाएं और गिरने से पहले बंधाई करें।
    ta: கரும்பு பருக்க, போக்கிடங்களை நிரப்பி, மண் அணைப்பதற்குள் யூரியாவை முடித்து, சோகை மூடாக்கு இட்டு, சாயும் முன் விட்டம் கட்டுங்கள்.
- code: grow_tuber
  text:
    en: For size keep the moisture even, stop urea once swelling starts, and spray potassium sulphate at 150 grams per 15-litre tank.
    hi: बड़े कंद के लिए नमी एक जैसी रखें, कंद फूलने लगे तो यूरिया बंद करें और 15 लीटर की टंकी में 150 ग्राम पोटैशियम सल्फेट छिड़कें।
    ta: கிழங்கு பெருக்க, சீரான ஈரம் வைத்து, பெருக்கத் தொடங்கியதும் யூரியாவை நிறுத்தி, 15 லிட்டர் டேங்குக்கு 150 கிராம் பொட்டாசியம் சல்பேட் தெளியுங்கள்.
- code: grow_vegetable
  text:
    en: Keep the moisture even, and if growth is weak spray 19-19-19 at 75 grams per 15-litre tank in the evening.
    hi: नमी एक जैसी रखें, और बढ़वार कमज़ोर हो तो शाम को 15 लीटर की टंकी में 75 ग्राम 19-19-19 छिड़कें।
    ta: சீரான ஈரம் வைத்து, வளர்ச்சி குறைவாக இருந்தால் 19-19-19 உரத்தை 15 லிட்டர் டேங்குக்கு 75 கிராம் மாலையில் தெளியுங்கள்.
- code: grow_banana
  text:
    en: For a heavy bunch remove side suckers monthly, cut off the male bud after the last hand opens, and prop the plant.
    hi: भारी घौद के लिए हर महीने बगल की पुत्तियां हटाएं, आखिरी हत्था खुलने पर नर फूल काटें और पौधे को सहारा दें।
    ta: குலை எடை கூட, மாதந்தோறும் பக்கக் கன்றுகளை நீக்கி, கடைசிச் சீப்பு வந்ததும் ஆண் பூவை ஒடித்து, முட்டுக் கொடுங்கள்.
- code: grow_orchard
  text:
    en: For good flowering prune dead and crowded wood after harvest, manure on time, and hold back water and urea just before the flowering season.
    hi: अच्छे फूल के लिए तुड़ाई के बाद सूखी और घनी टहनियां छांटें, समय पर खाद दें और फूल के मौसम से ठीक पहले पानी और यूरिया रोकें।
    ta: நன்கு பூக்க, அறுவடைக்குப் பின் காய்ந்த, நெருக்கமான கிளைகளைக் கவாத்து செய்து, நேரத்தில் உரமிட்டு, பூக்கும் பருவத்துக்கு முன் நீரையும் யூரியாவையும் நிறுத்துங்கள்.
- code: grow_coconut
  text:
    en: For more nuts give the full potash dose, mulch the basin with husks and water regularly through the summer.
    hi: ज़्यादा फलों के लिए पोटाश की पूरी मात्रा दें, थाले में नारियल का छिलका बिछाएं और गर्मी भर नियमित पानी दें।
    ta: அதிக காய்க்கு முழு அளவு பொட்டாஷ் இட்டு, பாத்தியில் மட்டை மூடாக்கு போட்டு, கோடையில் தவறாமல் நீர் பாய்ச்சுங்கள்.
- code: grow_tea
  text:
    en: For more flush pluck on a regular round, keep light shade and leave the prunings as mulch.
    hi: ज़्यादा कोंपलों के लिए नियमित तुड़ाई करें, हल्की छाया रखें और छंटाई की टहनियां ज़मीन पर बिछी रहने दें।
    ta: அதிக கொழுந்துக்கு, சீரான இடைவெளியில் பறித்து, மிதமான நிழல் வைத்து, கவாத்துக் கழிவை மூடாக்காக விடுங்கள்.
- code: weed_wheat
  text:
    en: Hoe once after the first irrigation, and pull out canary grass and wild oats before they seed.
    hi: पहली सिंचाई के बाद एक गुड़ाई करें और गुल्ली डंडा व जंगली जई को बीज बनने से पहले उखाड़ दें।
    ta: முதல் பாசனத்துக்குப் பின் ஒருமுறை களை வெட்டி, புல் களைகளை விதை பிடிக்கும் முன் பிடுங்குங்கள்.
- code: weed_rice
  text:
    en: Keep shallow standing water for the first two weeks, and weed by hand or with a cono weeder at 20 and 40 days.
    hi: पहले दो हफ्ते खेत में हल्का पानी खड़ा रखें और 20 व 40 दिन पर हाथ या कोनो वीडर से निराई करें।
    ta: முதல் இரண்டு வாரம் சிறிதளவு நீர் நிறுத்தி, 20, 40 நாட்களில் கையால் அல்லது கோனோ வீடரால் களை எடுங்கள்.
- code: weed_field_crop
  text:
    en: Hoe at about 20 and 40 days after sowing, while the weeds are small.
    hi: बुवाई के करीब 20 और 40 दिन बाद, खरपतवार छोटे रहते ही निराई-गुड़ाई करें।
    ta: விதைத்த 20, 40 நாட்களில், களை சிறியதாக இருக்கும்போதே களை வெட்டுங்கள்.
- code: weed_short_crop
  text:
    en: Weed at about 15 and 30 days after sowing, before the crop flowers.
    hi: बुवाई के करीब 15 और 30 दिन बाद, फूल आने से पहले निराई करें।
    ta: விதைத்த 15, 30 நாட்களில், பூக்கும் முன்பே களை எடுங்கள்.
- code: weed_groundnut
  text:
    en: Hoe at about 20 and 40 days, and not once the pegs have entered the soil.
    hi: करीब 20 और 40 दिन पर गुड़ाई करें, और सुइयां मिट्टी में जाने के बाद बिल्कुल न करें।
    ta: 20, 40 நாட்களில் களை வெட்டுங்கள்; விழுது இறங்கிய பின் மண்ணைக் கிளறாதீர்கள்.
- code: weed_long_crop
  text:
    en: Hoe at about 30, 60 and 90 days and cover the soil between the rows with mulch.
    hi: करीब 30, 60 और 90 दिन पर गुड़ाई करें और कतारों के बीच सूखी पत्ती बिछाएं।
    ta: 30, 60, 90 நாட்களில் களை வெட்டி, வரிசைகளுக்கு இடையே மூடாக்கு இடுங்கள்.
- code: weed_vegetable
  text:
    en: Weed shallowly at about three and six weeks, or cover the beds with straw or plastic mulch.
    hi: करीब तीन और छह हफ्ते पर हल्की निराई करें, या क्यारी पर पुआल या प्लास्टिक की मल्च बिछाएं।
    ta: மூன்றாவது, ஆறாவது வாரங்களில் மேலோட்டமாகக் களை எடுங்கள், அல்லது வைக்கோல் அல்லது பிளாஸ்டிக் மூடாக்கு இடுங்கள்.
- code: weed_orchard
  text:
    en: Keep the ground around each plant hoed and mulched, and mow or grow a cover crop between the rows.
    hi: हर पौधे के थाले की गुड़ाई करके मल्च बिछाएं और कतारों के बीच घास काटते रहें या दलहन उगाएं।
    ta: ஒவ்வொரு செடியைச் சுற்றியும் கொத்தி மூடாக்கு இட்டு, வரிசைகளுக்கு இடையே புல்லை வெட்டுங்கள் அல்லது மூடுபயிர் வளர்த்திடுங்கள்.
- code: store_grain
  text:
    en: Dry the grain until it cracks between the teeth, about 12 percent moisture, and keep it in clean, airtight bins off the floor.
    hi: दाना इतना सुखाएं कि दांत से कट की आवाज़ आए, यानी करीब 12 प्रतिशत नमी, और साफ, हवाबंद कोठी में ज़मीन से ऊपर रखें।
    ta: கடித்தால் உடையும் அளவுக்கு, சுமார் 12 சதவீத ஈரம் வரை காயவைத்து, காற்றுப் புகாத சுத்தமான கலனில் தரையிலிருந்து உயரமாக வையுங்கள்.
- code: store_pulse
  text:
    en: Dry the seed to about 10 percent moisture and seal it in airtight bags or bins to keep pulse beetles out.
    hi: दाने को करीब 10 प्रतिशत नमी तक सुखाएं और घुन से बचाने के लिए हवाबंद बोरी या कोठी में रखें।
    ta: சுமார் 10 சதவீத ஈரம் வரை காயவைத்து, வண்டு வராமல் இருக்கக் காற்றுப் புகாத பை அல்லது கலனில் வையுங்கள்.
- code: store_oilseed
  text:
    en: Dry it to about 8 percent moisture, remove anything mouldy and stack the bags on planks in a dry room.
    hi: करीब 8 प्रतिशत नमी तक सुखाएं, फफूंद लगे दाने हटाएं और बोरियां सूखे कमरे में तख्तों पर रखें।
    ta: சுமார் 8 சதவீத ஈரம் வரை காயவைத்து, பூசணம் பிடித்தவற்றை நீக்கி, உலர்ந்த அறையில் பலகை மீது மூட்டைகளை அடுக்குங்கள்.
- code: store_copra
  text:
    en: Keep whole nuts in their husks in the shade, or dry the kernel to about 6 percent moisture and store it away from damp.
    hi: साबुत नारियल छिलके समेत छाया में रखें, या गिरी को करीब 6 प्रतिशत नमी तक सुखाकर सीलन से दूर रखें।
    ta: தேங்காயை மட்டையுடன் நிழலில் வையுங்கள், அல்லது கொப்பரையை 6 சதவீத ஈரம் வரை காயவைத்து ஈரம் படாமல் சேமியுங்கள்.
- code: store_cotton
  text:
    en: Dry it in the shade, keep stained cotton apart and store it in cloth, not plastic bags.
    hi: छाया में सुखाएं, दागी कपास अलग रखें और प्लास्टिक की जगह कपड़े में बांधकर रखें।
    ta: நிழலில் உலர்த்தி, கறைபட்ட பஞ்சைத் தனியாக வைத்து, பிளாஸ்டிக் பைக்குப் பதில் துணியில் சேமியுங்கள்.
- code: store_none
  text:
    en: It loses quality within a day or two, so keep it shaded and send it to the factory or market at once.
    hi: एक-दो दिन में ही गुणवत्ता घटने लगती है, इसलिए छाया में रखें और तुरंत मिल या मंडी भेजें।
    ta: ஓரிரு நாளில் தரம் குறையும், எனவே நிழலில் வைத்து உடனே ஆலைக்கோ சந்தைக்கோ அனுப்புங்கள்.
- code: store_fresh
  text:
    en: Harvest in the cool hours, remove damaged produce and keep the rest in airy crates in the shade until it is sold.
    hi: ठंडे समय में तोड़ें, खराब माल छांटें और बाकी को बिकने तक हवादार क्रेट में छाया में रखें।
    ta: குளிர்ந்த நேரத்தில் அறுவடை செய்து, சேதமானவற்றை நீக்கி, விற்கும் வரை காற்றோட்டமான பெட்டியில் நிழலில் வையுங்கள்.
- code: store_potato
  text:
    en: Cure the tubers in a shaded heap for 10 to 15 days, remove the cut and rotten ones, then move them to a cold store.
    hi: आलू को 10 से 15 दिन छाया में ढेर लगाकर रखें, कटे और सड़े आलू हटाएं, फिर कोल्ड स्टोर भेजें।
    ta: கிழங்கை 10 முதல் 15 நாள் நிழலில் குவித்து வைத்து, வெட்டுப்பட்ட, அழுகியவற்றை நீக்கி, குளிர்பதனக் கிடங்குக்கு அனுப்புங்கள்.
- code: store_onion
  text:
    en: Cure the bulbs in the shade for about two weeks, leave a short neck, and store them in thin layers with air on all sides.
    hi: प्याज़ को करीब दो हफ्ते छाया में सुखाएं, थोड़ी डंडी छोड़कर काटें और हवादार जगह पतली परत में रखें।
    ta: வெங்காயத்தை இரண்டு வாரம் நிழலில் உலர்த்தி, சிறிது தாள் விட்டு நறுக்கி, காற்றோட்டமான பட்டறையில் மெல்லிய அடுக்காக வையுங்கள்.
- code: store_spice
  text:
    en: Dry it on a tarpaulin, not on bare soil, until it snaps, and store it in clean bags away from damp.
    hi: मिट्टी पर नहीं, तिरपाल पर इतना सुखाएं कि चटककर टूटे, और साफ बोरियों में सीलन से दूर रखें।
    ta: மண் தரையில் அல்லாமல் தார்ப்பாயில், ஒடியும் பதம் வரை காயவைத்து, ஈரம் படாமல் சுத்தமான சாக்கில் வையுங்கள்.
