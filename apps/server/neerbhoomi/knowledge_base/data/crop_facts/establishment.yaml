# Nurseries, sowing methods, land preparation and intercrops.
- kinds: [sow.time, sow.nursery]
  crops: [rice]
  attributes: [basmati]
  text:
    en: In the north, sow the basmati nursery in the first half of June and transplant in the first half of July. For Pusa 1509, do both a fortnight later.
    hi: उत्तर भारत में बासमती की नर्सरी जून के पहले पखवाड़े में डालें और जुलाई के पहले पखवाड़े में रोपें। पूसा 1509 में दोनों काम एक पखवाड़ा बाद करें।
    ta: வட இந்தியாவில் பாஸ்மதி நாற்றங்காலை ஜூன் முற்பாதியில் விதைத்து, ஜூலை முற்பாதியில் நடுங்கள். பூசா 1509 ரகத்துக்கு இரண்டையும் இரு வாரம் தள்ளிச் செய்யுங்கள்.
  sources: [pau_kharif]

- kinds: [sow.nursery]
  crops: [rice]
  text:
    en: For an acre of paddy, puddle and manure a nursery of 160 square metres and broadcast treated, sprouted seed. Keep it moist, and transplant at three to four weeks.
    hi: एक एकड़ धान के लिए 160 वर्ग मीटर नर्सरी में खाद डालकर लेव लगाएं और उपचारित, अंकुरित बीज छिटकें। नमी बनाए रखें और तीन से चार हफ्ते में रोपें।
    ta: ஒரு ஏக்கர் நெல்லுக்கு 160 சதுர மீட்டர் நாற்றங்காலில் எருவிட்டுச் சேறடித்து, நேர்த்தி செய்த முளைவிதையைத் தூவுங்கள். ஈரம் காத்து, மூன்று முதல் நான்கு வாரத்தில் நடுங்கள்.
  sources: [pau_kharif, model_written]

- kinds: [sow.guide, sow.seed_rate]
  crops: [rice]
  attributes: [direct_seeded]
  text:
    en: For direct seeding, drill 8 to 10 kg of treated paddy seed an acre into a level, moist field, in early June in the north. Control weeds from the first day.
    hi: सीधी बुवाई में समतल, नम खेत में 8 से 10 किलो उपचारित धान प्रति एकड़ ड्रिल से बोएं; उत्तर भारत में जून की शुरुआत में। खरपतवार पहले दिन से रोकें।
    ta: நேரடி விதைப்புக்கு, சமமான ஈர வயலில் ஏக்கருக்கு 8 முதல் 10 கிலோ நேர்த்தி செய்த நெல்லை விதைக்கருவியால் விதையுங்கள்; வடக்கில் ஜூன் தொடக்கம் ஏற்றது. முதல் நாளிலிருந்தே களையைக் கட்டுப்படுத்துங்கள்.
  sources: [pau_kharif, model_written]

- kinds: [sow.guide, sow.seed_rate]
  crops: [rice]
  attributes: [direct_seeded]
  states: [Tamil Nadu, Puducherry]
  text:
    en: For direct seeding, sow 24 kg of sprouted paddy seed an acre on a level, puddled field. Keep only a film of water for the first week, and weed early.
    hi: सीधी बुवाई में समतल, लेव लगे खेत में 24 किलो अंकुरित धान प्रति एकड़ बोएं। पहले हफ्ते पानी की पतली परत ही रखें और निराई जल्दी करें।
    ta: நேரடி விதைப்புக்கு, சமன் செய்த சேற்று வயலில் ஏக்கருக்கு 24 கிலோ முளைகட்டிய நெல்லை விதையுங்கள். முதல் வாரம் சிலுசிலுப்பாக மட்டும் நீர் வைத்து, சீக்கிரம் களை எடுங்கள்.
  sources: [tnau_agriculture, model_written]

- kinds: [sow.nursery]
  crops: [tomato, brinjal, chilli, capsicum, cabbage, cauliflower]
  text:
    en: Sow treated vegetable seed thinly, 1 to 2 centimetres deep, on raised, manured beds or in trays under an insect net. Water lightly and transplant at four to six weeks.
    hi: सब्ज़ी का उपचारित बीज खाद वाली ऊंची क्यारी या ट्रे में 1 से 2 सेंटीमीटर गहरा, छितरा बोएं और जाली से ढकें। हल्का पानी दें और चार से छह हफ्ते में रोपें।
    ta: நேர்த்தி செய்த காய்கறி விதையை எருவிட்ட மேட்டுப்பாத்தி அல்லது குழித்தட்டில் 1 முதல் 2 சென்டிமீட்டர் ஆழத்தில் கலக்கமாக விதைத்து, வலையால் மூடுங்கள். லேசாக நீர் தெளித்து, நான்கு முதல் ஆறு வாரத்தில் நடுங்கள்.
  sources: [pau_vegetables, model_written]

- kinds: [sow.nursery]
  crops: [onion]
  text:
    en: Sow treated onion seed in lines on raised, manured beds and cover it with straw until it sprouts. Water with a can, and transplant at six to eight weeks.
    hi: प्याज़ का उपचारित बीज खाद वाली ऊंची क्यारी में कतारों में बोएं और उगने तक पुआल से ढकें। हज़ारे से पानी दें और छह से आठ हफ्ते में रोपें।
    ta: நேர்த்தி செய்த வெங்காய விதையை எருவிட்ட மேட்டுப்பாத்தியில் வரிசையாக விதைத்து, முளைக்கும் வரை வைக்கோலால் மூடுங்கள். பூவாளியால் நீர் ஊற்றி, ஆறு முதல் எட்டு வாரத்தில் நடுங்கள்.
  sources: [model_written]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [okra]
  text:
    en: An acre of okra needs 4 to 6 kg of seed in the rains and 8 to 10 kg in March. Keep rows 45 centimetres apart and plants 15.
    hi: एक एकड़ भिंडी में बरसात में 4 से 6 किलो और मार्च में 8 से 10 किलो बीज लगता है। कतारों में 45 और पौधों में 15 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் வெண்டைக்கு மழைக்காலத்தில் 4 முதல் 6 கிலோவும், மார்ச்சில் 8 முதல் 10 கிலோவும் விதை தேவை. வரிசைக்கு 45, செடிக்கு 15 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing, sow.guide]
  crops: [berseem]
  text:
    en: Broadcast 8 kg of berseem seed an acre in standing water, coated with Rhizobium. Adding 750 grams of mustard seed gives more fodder.
    hi: बरसीम का 8 किलो बीज प्रति एकड़ राइजोबियम लगाकर खड़े पानी में छिटकें। साथ में 750 ग्राम सरसों मिलाने से चारा ज़्यादा मिलता है।
    ta: ஏக்கருக்கு 8 கிலோ பெர்சீம் விதையை ரைசோபியம் கலந்து, தேங்கிய நீரில் தூவுங்கள். 750 கிராம் கடுகு சேர்த்தால் தீவனம் கூடும்.
  sources: [pau_rabi]

- kinds: [sow.guide]
  crops: [sugarcane]
  text:
    en: Plant treated two-bud or three-bud cane setts end to end in manured furrows or trenches. Cover them thinly with soil and irrigate lightly at once.
    hi: गन्ने के दो या तीन आंख वाले उपचारित टुकड़े खाद पड़ी नाली या ट्रेंच में सिरे से सिरा मिलाकर रखें। हल्की मिट्टी से ढककर तुरंत हल्का पानी दें।
    ta: நேர்த்தி செய்த இரு பரு அல்லது முப்பருக் கரணைகளை எருவிட்ட பாரில் ஒன்றோடொன்று தொட்டபடி நடுங்கள். லேசாக மண் மூடி, உடனே லேசாக நீர் பாய்ச்சுங்கள்.
  sources: [model_written]

- kinds: [sow.land]
  crops: [wheat, barley, mustard, maize, sorghum, pearl_millet, finger_millet, cotton, groundnut, sesame, sunflower, chickpea, pigeon_pea, green_gram, black_gram, lentil, pea, soybean, cowpea, guar, moth_bean, cumin, coriander]
  text:
    en: Plough once deeply and harrow twice, planking after each pass to keep the moisture in. Mix in rotted manure, level the field, and sow into moist soil.
    hi: एक गहरी जुताई और दो बार हैरो करें, और नमी बचाने के लिए हर बार पाटा लगाएं। सड़ी गोबर खाद मिलाकर खेत समतल करें और नम मिट्टी में बोएं।
    ta: ஒருமுறை ஆழமாகவும் இருமுறை மேலாகவும் உழுது, ஈரம் காக்க ஒவ்வொரு முறையும் பரம்படியுங்கள். மக்கிய எருவிட்டுச் சமன் செய்து, ஈர மண்ணில் விதையுங்கள்.
  sources: [model_written]

- kinds: [sow.land]
  crops: [rice]
  text:
    en: For paddy, plough in summer, repair the bunds and mix in manure. Flood the field, puddle it twice and level it a day before transplanting.
    hi: धान के लिए गर्मी में जुताई करें, मेड़ें ठीक करें और खाद मिलाएं। पानी भरकर दो बार लेव लगाएं और रोपाई से एक दिन पहले समतल करें।
    ta: நெல்லுக்குக் கோடை உழவு செய்து, வரப்பைச் சீராக்கி, எரு இடுங்கள். நீர் கட்டி இருமுறை சேறடித்து, நடவுக்கு முந்தைய நாள் சமன் செய்யுங்கள்.
  sources: [model_written]

- kinds: [sow.land]
  crops: [tomato, brinjal, chilli, capsicum, okra, potato, onion, garlic, turmeric, ginger, cabbage, cauliflower, sugarcane, marigold]
  text:
    en: Plough three or four times until the soil is fine, and mix in rotted manure at the last pass. Then form ridges or raised beds that drain freely.
    hi: तीन-चार जुताई से मिट्टी भुरभुरी करें और आखिरी जुताई में सड़ी गोबर खाद मिलाएं। फिर मेड़ या ऊंची क्यारी बनाएं जिसमें पानी न रुके।
    ta: மண் பொலபொலப்பாகும் வரை மூன்று, நான்கு முறை உழுது, கடைசி உழவில் மக்கிய எரு இடுங்கள். பிறகு நீர் வடியும் பார் அல்லது மேட்டுப்பாத்தி அமையுங்கள்.
  sources: [model_written]

- kinds: [sow.intercrop]
  crops: [sugarcane]
  text:
    en: Between rows of autumn sugarcane grow potato, mustard, pea or garlic. In spring cane grow green gram, black gram, okra or mentha, with its own fertilizer.
    hi: शरदकालीन गन्ने की कतारों के बीच आलू, सरसों, मटर या लहसुन लें। बसंतकालीन गन्ने में मूंग, उड़द, भिंडी या मेंथा लें, और उसकी खाद अलग से दें।
    ta: இலையுதிர்காலக் கரும்பில் உருளை, கடுகு, பட்டாணி அல்லது பூண்டு ஊடுபயிராகும். தைப்பட்டக் கரும்பில் பாசிப்பயறு, உளுந்து, வெண்டை அல்லது புதினா போட்டு, அதற்குத் தனியாக உரமிடுங்கள்.
  sources: [pau_kharif, model_written]

- kinds: [sow.intercrop]
  crops: [mango, citrus, guava, sapota, amla, pomegranate, litchi, ber, papaya]
  text:
    en: Until the orchard bears, grow pulses, groundnut or short vegetables between the trees. Keep the basins clear, and avoid tall crops.
    hi: बाग में फल आने तक पेड़ों के बीच दलहन, मूंगफली या छोटी सब्ज़ियां लें। थाले खाली रखें और ऊंची फसलें न लगाएं।
    ta: தோப்பு காய்க்கும் வரை மரங்களுக்கு இடையே பயறு வகை, நிலக்கடலை அல்லது குட்டைக் காய்கறிகள் பயிரிடுங்கள். பாத்தியைக் காலியாக வையுங்கள்; உயரமான பயிர் வேண்டாம்.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.intercrop]
  crops: [banana]
  text:
    en: In young banana grow beans, cowpea, beetroot, yam or sunn hemp. Do not grow gourds or melons with it.
    hi: छोटे केले के बीच सेम, लोबिया, चुकंदर, जिमीकंद या सनई लें। इसके साथ कद्दू वर्ग की फसलें न लगाएं।
    ta: இளம் வாழையில் அவரை, தட்டைப்பயறு, பீட்ரூட், சேனை அல்லது சணப்பை ஊடுபயிராகப் போடுங்கள். பூசணி வகைக் கொடிகள் வேண்டாம்.
  sources: [tnau_horticulture]

- kinds: [sow.intercrop]
  crops: [coconut, arecanut]
  text:
    en: Under young palms grow groundnut, pulses or turmeric. Under tall, old palms grow banana, cocoa or pepper, and water and manure them separately.
    hi: छोटे नारियल या सुपारी के बीच मूंगफली, दलहन या हल्दी लें। पुराने ऊंचे पेड़ों के नीचे केला, कोको या काली मिर्च लें, और उन्हें खाद-पानी अलग से दें।
    ta: இளம் தென்னை, பாக்கில் நிலக்கடலை, பயறு அல்லது மஞ்சள் போடுங்கள். உயர்ந்த பழைய தோப்பில் வாழை, கோகோ அல்லது மிளகு போட்டு, தனியாக நீரும் உரமும் கொடுங்கள்.
  sources: [model_written]

- kinds: [sow.intercrop]
  crops: [cotton, maize, castor, sorghum, pearl_millet, cassava]
  text:
    en: Sow a row or two of green gram, black gram or cowpea between the rows. They smother weeds and are harvested before the main crop closes in.
    hi: कतारों के बीच मूंग, उड़द या लोबिया की एक-दो कतार बोएं। ये खरपतवार दबाती हैं और मुख्य फसल फैलने से पहले कट जाती हैं।
    ta: வரிசைகளுக்கு இடையே ஓரிரு வரிசை பாசிப்பயறு, உளுந்து அல்லது தட்டைப்பயறு விதையுங்கள். இவை களையை அடக்கி, முதன்மைப் பயிர் படரும் முன் அறுவடையாகும்.
  sources: [model_written]

- kinds: [sow.intercrop]
  crops: [soybean, groundnut, pigeon_pea]
  text:
    en: Sow one row of pigeon pea after every four to six rows of soybean or groundnut. The pigeon pea fills the field after the short crop is harvested.
    hi: सोयाबीन या मूंगफली की हर चार से छह कतार के बाद अरहर की एक कतार बोएं। छोटी फसल कटने के बाद अरहर खेत भर लेती है।
    ta: நான்கு முதல் ஆறு வரிசை நிலக்கடலை அல்லது சோயாவுக்கு ஒரு வரிசை துவரை விதையுங்கள். குறுகிய காலப் பயிர் அறுவடையானதும் துவரை படர்ந்துவிடும்.
  sources: [model_written]

- kinds: [sow.intercrop]
  crops: [wheat, chickpea, mustard]
  text:
    en: Sow one row of mustard after every nine rows of wheat, or after every four to six rows of chickpea. Broadleaf weedkillers cannot be used in the mixture.
    hi: गेहूं की हर नौ कतार, या चने की हर चार से छह कतार के बाद सरसों की एक कतार बोएं। इस मिली फसल में चौड़ी पत्ती की खरपतवारनाशी नहीं चलेगी।
    ta: ஒன்பது வரிசை கோதுமைக்கு அல்லது நான்கு முதல் ஆறு வரிசை கொண்டைக்கடலைக்கு ஒரு வரிசை கடுகு விதையுங்கள். இதில் அகன்ற இலைக் களைக்கொல்லி தெளிக்கக் கூடாது.
  sources: [model_written]

- kinds: [sow.guide, sow.time, sow.variety, sow.seed_source]
  crops: [mushroom]
  text:
    en: 'Start with oyster mushroom: layer spawn with boiled, drained straw in bags, keep them cool and humid, and pick in about a month. Your Krishi Vigyan Kendra offers training and spawn.'
    hi: 'ढिंगरी मशरूम से शुरू करें: उबले, निथरे भूसे और बीज की परतें थैलों में भरें, ठंडी नम जगह रखें और करीब एक महीने में तोड़ें। प्रशिक्षण और बीज के लिए कृषि विज्ञान केंद्र जाएं।'
    ta: 'சிப்பிக் காளானில் தொடங்குங்கள்: வேகவைத்து வடித்த வைக்கோலையும் வித்தையும் பையில் அடுக்கி, குளிர்ந்த ஈரமான இடத்தில் வைத்தால் சுமார் ஒரு மாதத்தில் பறிக்கலாம். பயிற்சிக்கும் வித்துக்கும் வேளாண் அறிவியல் நிலையத்தை அணுகுங்கள்.'
  sources: [model_written]

- kinds: [sow.guide, sow.time, sow.spacing, sow.seed_rate]
  crops: [aloe_vera]
  text:
    en: Plant about 4,000 aloe vera suckers an acre, 90 centimetres apart, on well-drained soil at the start of the rains. Find a buyer first, because the leaves do not keep.
    hi: बारिश की शुरुआत में अच्छे निकास वाली ज़मीन में एलोवेरा के करीब 4,000 पौधे प्रति एकड़, 90 सेंटीमीटर दूरी पर लगाएं। खरीदार पहले तय करें, क्योंकि पत्ते टिकते नहीं।
    ta: மழை தொடங்கும்போது வடிகால் உள்ள நிலத்தில் ஏக்கருக்குச் சுமார் 4,000 கற்றாழைக் கன்றுகளை 90 சென்டிமீட்டர் இடைவெளியில் நடுங்கள். மடல் தாங்காது என்பதால் வாங்குபவரை முதலில் உறுதி செய்யுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.guide, sow.time, sow.spacing]
  crops: [dragon_fruit]
  text:
    en: Plant four dragon fruit cuttings around each concrete pole, with poles about 3 metres apart, at the start of the rains. It needs free drainage and bears from the second year.
    hi: बारिश की शुरुआत में करीब 3 मीटर दूर गड़े हर खंभे के चारों ओर ड्रैगन फ्रूट की चार कलमें लगाएं। पानी नहीं रुकना चाहिए; फल दूसरे साल से आता है।
    ta: மழை தொடங்கும்போது, சுமார் 3 மீட்டர் இடைவெளியில் நட்ட ஒவ்வொரு தூணையும் சுற்றி நான்கு டிராகன் பழத் தண்டுகளை நடுங்கள். நீர் தேங்கக் கூடாது; இரண்டாம் ஆண்டு முதல் காய்க்கும்.
  sources: [model_written]

- kinds: [sow.guide, sow.time, sow.seed_source]
  crops: [teak, eucalyptus, bamboo]
  text:
    en: Plant timber saplings in manured pits at the start of the monsoon. The forest department's nursery sells them cheaply, and can tell you the spacing and your state's felling rules.
    hi: इमारती पेड़ों के पौधे मानसून की शुरुआत में खाद वाले गड्ढों में लगाएं। वन विभाग की नर्सरी इन्हें सस्ते में देती है और दूरी व कटाई के नियम भी बताती है।
    ta: மரக்கன்றுகளைப் பருவமழை தொடங்கும்போது எருவிட்ட குழிகளில் நடுங்கள். வனத்துறை நாற்றங்காலில் மலிவாகக் கிடைக்கும்; இடைவெளியையும் வெட்டும் விதிகளையும் அங்கே கேளுங்கள்.
  sources: [model_written]

- kinds: [sow.seed_rate]
  crops: [rice]
  attributes: [basmati]
  text:
    en: For an acre of transplanted basmati, sow 8 kg of heavy, treated seed in the nursery. Transplant it at 25 to 30 days.
    hi: एक एकड़ बासमती की रोपाई के लिए नर्सरी में 8 किलो भारी, उपचारित बीज बोएं। 25 से 30 दिन की पौध रोपें।
    ta: ஒரு ஏக்கர் பாஸ்மதி நடவுக்கு, நேர்த்தி செய்த திரட்சியான விதை 8 கிலோவை நாற்றங்காலில் விதையுங்கள். 25 முதல் 30 நாளில் நடுங்கள்.
  sources: [pau_kharif]
