- code: micro_irrigation
  name: {en: drip and sprinkler subsidy, hi: ड्रिप और स्प्रिंकलर अनुदान, ta: 'சொட்டுநீர், தெளிப்புநீர் மானியம்'}
  aliases: [micro irrigation, per drop more crop, pmksy, krishi sinchai yojana, drip subsidy, drip irrigation subsidy, subsidy for drip, subsidy on drip, sprinkler subsidy, subsidy for sprinkler, subsidy on sprinkler, drip par subsidy, कृषि सिंचाई योजना, सूक्ष्म सिंचाई, ड्रिप सब्सिडी, ड्रिप पर सब्सिडी, ड्रिप सिंचाई पर सब्सिडी, ड्रिप पर अनुदान, स्प्रिंकलर पर सब्सिडी, फव्वारा अनुदान, சொட்டு நீர் மானியம், சொட்டுநீர் மானியம், சொட்டு நீர் பாசன மானியம், சொட்டு நீர் பாசனத்திற்கு மானியம், நுண்ணீர்ப் பாசனம், sottu neer maniyam]
  benefit:
    en: Per Drop More Crop pays 55 percent of the cost of drip or sprinklers for small and marginal farmers and 45 percent for others, and many states add more.
    hi: पर ड्रॉप मोर क्रॉप योजना में ड्रिप या स्प्रिंकलर पर छोटे और सीमांत किसानों को 55 और बाकी को 45 प्रतिशत अनुदान मिलता है, और कई राज्य इससे ज़्यादा देते हैं।
    ta: நுண்ணீர்ப் பாசனத் திட்டத்தில் சிறு, குறு விவசாயிகளுக்கு 55, மற்றவர்களுக்கு 45 சதவீத மானியம் உண்டு; பல மாநிலங்கள் இதற்கு மேலும் தருகின்றன.
  eligibility:
    en: It covers up to 5 hectares a farmer, and the same land qualifies again after seven years.
    hi: एक किसान को 5 हेक्टेयर तक लाभ मिलता है, और उसी ज़मीन पर दोबारा सात साल बाद।
    ta: ஒரு விவசாயிக்கு 5 ஹெக்டேர் வரை கிடைக்கும்; அதே நிலத்துக்கு ஏழு ஆண்டுக்குப் பின் மீண்டும் பெறலாம்.
  application:
    en: Apply on your state's agriculture portal or at the block office with your Aadhaar, land record and passbook, and wait for approval before you spend.
    hi: आधार, खतौनी और पासबुक के साथ राज्य के कृषि पोर्टल या ब्लॉक कार्यालय में आवेदन करें, और मंज़ूरी मिलने के बाद ही खर्च करें।
    ta: ஆதார், சிட்டா, வங்கிப் புத்தகத்துடன் மாநில வேளாண் இணையதளத்தில் அல்லது வட்டார அலுவலகத்தில் விண்ணப்பித்து, அனுமதி வந்த பிறகே செலவு செய்யுங்கள்.
  contact:
    en: Ask at your block agriculture office, or call the Kisan Call Centre.
    hi: ब्लॉक के कृषि कार्यालय में पूछें या किसान कॉल सेंटर पर फोन करें।
    ta: வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள் அல்லது கிசான் அழைப்பு மையத்தை அழையுங்கள்.
  phone: 1800-180-1551
  website: https://pdmc.da.gov.in
  sources: [pdmc_guidelines, model_written]

- code: solar_pump
  name: {en: solar pump subsidy, hi: सोलर पंप अनुदान, ta: சோலார் பம்பு மானியம்}
  aliases: [solar pump, solar pumps, pm kusum, kusum yojana, kusum scheme, solar, सोलर पंप, सोलर पम्प, सोलर, सौर पंप, कुसुम योजना, पीएम कुसुम, சோலார் பம்ப், சோலார், சூரிய சக்தி பம்பு, குசும் திட்டம்]
  benefit:
    en: Under PM-KUSUM the centre and the state together pay about 60 percent of a solar pump's cost, and a bank can lend part of the rest.
    hi: पीएम कुसुम में केंद्र और राज्य मिलकर सोलर पंप की करीब 60 प्रतिशत लागत देते हैं, और बाकी का कुछ हिस्सा बैंक से कर्ज़ मिल सकता है।
    ta: பிஎம் குசும் திட்டத்தில் சோலார் பம்பு விலையில் சுமார் 60 சதவீதத்தை மத்திய, மாநில அரசுகள் தரும்; மீதியில் ஒரு பகுதிக்கு வங்கிக் கடன் பெறலாம்.
  eligibility:
    en: You need farmland with a water source, and your state must have a round of applications open.
    hi: खेती की ज़मीन और पानी का स्रोत होना चाहिए, और आपके राज्य में आवेदन खुले होने चाहिए।
    ta: நீர் ஆதாரமுள்ள விவசாய நிலம் இருக்க வேண்டும்; உங்கள் மாநிலத்தில் விண்ணப்பம் திறந்திருக்க வேண்டும்.
  application:
    en: Apply only through the state agency listed on the PM-KUSUM website, because fake sites collect fees in its name.
    hi: सिर्फ पीएम कुसुम की वेबसाइट पर दी गई राज्य एजेंसी से आवेदन करें, क्योंकि नकली साइटें इसके नाम पर पैसे लेती हैं।
    ta: பிஎம் குசும் இணையதளத்தில் உள்ள மாநில முகமை மூலம் மட்டும் விண்ணப்பியுங்கள்; போலி தளங்கள் இதன் பெயரில் பணம் பறிக்கின்றன.
  contact:
    en: Call the renewable energy ministry's helpline, or ask at your block agriculture office.
    hi: नवीकरणीय ऊर्जा मंत्रालय की हेल्पलाइन पर फोन करें या ब्लॉक के कृषि कार्यालय में पूछें।
    ta: புதுப்பிக்கத்தக்க எரிசக்தி அமைச்சக உதவி எண்ணை அழையுங்கள் அல்லது வேளாண் பொறியியல் அலுவலகத்தில் கேளுங்கள்.
  phone: 1800-180-3333
  website: https://pmkusum.mnre.gov.in
  questions:
    - code: own_share
      kinds: [topic.cost]
      name: {en: your share of a solar pump, hi: सोलर पंप में आपका हिस्सा, ta: சோலார் பம்பில் உங்கள் பங்கு}
      answer:
        en: You pay about 40 percent of the pump's cost, less in states that add their own subsidy. A bank can lend up to 30 percent.
        hi: पंप की करीब 40 प्रतिशत लागत आपको देनी होती है; जहां राज्य अलग अनुदान दे वहां कम। 30 प्रतिशत तक बैंक ऋण मिल सकता है।
        ta: பம்பின் விலையில் சுமார் 40 சதவீதம் உங்கள் பங்கு; மாநிலம் கூடுதல் மானியம் தந்தால் குறையும். 30 சதவீதம் வரை வங்கிக் கடன் கிடைக்கலாம்.
  sources: [model_written]

- code: machinery_subsidy
  name: {en: farm machinery subsidy, hi: कृषि यंत्र अनुदान, ta: வேளாண் இயந்திர மானியம்}
  aliases: [smam, subsidy on seed drill, machinery, farm implements, implements, equipment subsidy, tractor, rotavator, power tiller, thresher, custom hiring, krishi yantra, कृषि यंत्र, कृषि यंत्रों, ट्रैक्टर, रोटावेटर, டிராக்டர், பவர் டில்லர், வேளாண் கருவி, வேளாண் இயந்திரம்]
  benefit:
    en: The farm mechanization scheme usually pays 40 to 50 percent of a machine's price, up to a limit for each machine.
    hi: कृषि यंत्रीकरण योजना में यंत्र की कीमत का आम तौर पर 40 से 50 प्रतिशत अनुदान, हर यंत्र की तय सीमा तक मिलता है।
    ta: வேளாண் இயந்திரமயமாக்கல் திட்டத்தில், ஒவ்வொரு இயந்திரத்தின் உச்சவரம்புக்குள், பொதுவாக 40 முதல் 50 சதவீத மானியம் கிடைக்கும்.
  eligibility:
    en: Landholding farmers can apply; small farmers, women and Scheduled Castes and Tribes get the higher rate.
    hi: ज़मीन वाले किसान आवेदन कर सकते हैं; छोटे किसानों, महिलाओं और अनुसूचित जाति-जनजाति को ज़्यादा अनुदान मिलता है।
    ta: நிலமுள்ள விவசாயிகள் விண்ணப்பிக்கலாம்; சிறு விவசாயிகள், பெண்கள், பட்டியல் இனத்தவர், பழங்குடியினருக்குக் கூடுதல் மானியம் உண்டு.
  application:
    en: Apply on your state's agriculture portal or at the block office with your Aadhaar, land record and passbook, and wait for approval before you spend.
    hi: आधार, खतौनी और पासबुक के साथ राज्य के कृषि पोर्टल या ब्लॉक कार्यालय में आवेदन करें, और मंज़ूरी मिलने के बाद ही खर्च करें।
    ta: ஆதார், சிட்டா, வங்கிப் புத்தகத்துடன் மாநில வேளாண் இணையதளத்தில் அல்லது வட்டார அலுவலகத்தில் விண்ணப்பித்து, அனுமதி வந்த பிறகே செலவு செய்யுங்கள்.
  contact:
    en: Ask at your block agriculture office, or call the Kisan Call Centre.
    hi: ब्लॉक के कृषि कार्यालय में पूछें या किसान कॉल सेंटर पर फोन करें।
    ta: வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள் அல்லது கிசான் அழைப்பு மையத்தை அழையுங்கள்.
  phone: 1800-180-1551
  website: https://agrimachinery.nic.in
  sources: [model_written]

- code: seed_subsidy
  name: {en: seed subsidy, hi: बीज अनुदान, ta: விதை மானியம்}
  aliases: [subsidy on seed, subsidy on seeds, subsidy for seed, subsidised seed, subsidized seed, minikit, mini kit, beej anudan, beej subsidy, beej par subsidy, बीज सब्सिडी, बीज पर सब्सिडी, बीज पर अनुदान, मिनीकिट, மானிய விதை, மானிய விலையில் விதை, vithai maniyam]
  benefit:
    en: Government seed stores sell certified seed of cereals, pulses and oilseeds at a subsidy, and hand out some free minikits.
    hi: सरकारी बीज भंडार पर अनाज, दलहन और तिलहन का प्रमाणित बीज अनुदान पर मिलता है, और कुछ मिनीकिट मुफ्त बंटते हैं।
    ta: வேளாண் விரிவாக்க மையங்களில் தானியம், பயறு, எண்ணெய் வித்துகளின் சான்று விதை மானியத்திலும், சில சிறுதளைகள் இலவசமாகவும் கிடைக்கும்.
  eligibility:
    en: Farmers registered with the state agriculture department qualify while stocks last.
    hi: राज्य के कृषि विभाग में पंजीकृत किसान, स्टॉक रहने तक पात्र हैं।
    ta: மாநில வேளாண் துறையில் பதிவு செய்த விவசாயிகள் இருப்பு உள்ளவரை பெறலாம்.
  application:
    en: Go to the block seed store before the season with your Aadhaar and land record.
    hi: सीज़न से पहले आधार और खतौनी लेकर ब्लॉक के बीज भंडार जाएं।
    ta: பருவத்துக்கு முன்பே ஆதார், சிட்டாவுடன் வட்டார வேளாண் விரிவாக்க மையத்துக்குச் செல்லுங்கள்.
  contact:
    en: Ask at your block agriculture office, or call the Kisan Call Centre.
    hi: ब्लॉक के कृषि कार्यालय में पूछें या किसान कॉल सेंटर पर फोन करें।
    ta: வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள் அல்லது கிசான் அழைப்பு மையத்தை அழையுங்கள்.
  phone: 1800-180-1551
  sources: [model_written]

- code: horticulture_subsidy
  name: {en: horticulture subsidy, hi: बागवानी अनुदान, ta: தோட்டக்கலை மானியம்}
  aliases: [midh, horticulture mission, horticulture scheme, polyhouse, poly house, shade net, greenhouse subsidy, बागवानी मिशन, बागवानी योजना, पॉलीहाउस, शेडनेट, bagwani yojana, தோட்டக்கலைத் திட்டம், பசுமைக் குடில், நிழல் வலை]
  benefit:
    en: The horticulture mission pays part of the cost of new orchards, polyhouses, shade nets, mulch and onion stores, commonly 40 to 50 percent.
    hi: बागवानी मिशन में नए बाग, पॉलीहाउस, शेडनेट, मल्च और प्याज़ भंडार पर आम तौर पर 40 से 50 प्रतिशत अनुदान मिलता है।
    ta: தோட்டக்கலை இயக்கத்தில் புதிய பழத்தோட்டம், பசுமைக் குடில், நிழல் வலை, மூடாக்கு, வெங்காயப் பட்டறைக்குப் பொதுவாக 40 முதல் 50 சதவீத மானியம் உண்டு.
  eligibility:
    en: You need your own or long-leased land with irrigation.
    hi: सिंचाई वाली अपनी या लंबे पट्टे की ज़मीन होनी चाहिए।
    ta: பாசன வசதியுள்ள சொந்த அல்லது நீண்டகாலக் குத்தகை நிலம் தேவை.
  application:
    en: Apply on your state's agriculture portal or at the block office with your Aadhaar, land record and passbook, and wait for approval before you spend.
    hi: आधार, खतौनी और पासबुक के साथ राज्य के कृषि पोर्टल या ब्लॉक कार्यालय में आवेदन करें, और मंज़ूरी मिलने के बाद ही खर्च करें।
    ta: ஆதார், சிட்டா, வங்கிப் புத்தகத்துடன் மாநில வேளாண் இணையதளத்தில் அல்லது வட்டார அலுவலகத்தில் விண்ணப்பித்து, அனுமதி வந்த பிறகே செலவு செய்யுங்கள்.
  contact:
    en: Ask at your block agriculture office, or call the Kisan Call Centre.
    hi: ब्लॉक के कृषि कार्यालय में पूछें या किसान कॉल सेंटर पर फोन करें।
    ta: வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள் அல்லது கிசான் அழைப்பு மையத்தை அழையுங்கள்.
  phone: 1800-180-1551
  website: https://midh.gov.in
  sources: [model_written]

- code: water_source_subsidy
  name: {en: farm pond and well subsidy, hi: खेत तालाब और नलकूप अनुदान, ta: 'பண்ணைக் குட்டை, கிணறு மானியம்'}
  aliases: [farm pond, borewell subsidy, subsidy for borewell, tubewell subsidy, boring subsidy, pipeline subsidy, pump set subsidy, khet talab, खेत तालाब, डिग्गी, बोरिंग योजना, बोरिंग पर सब्सिडी, नलकूप योजना, पाइपलाइन अनुदान, பண்ணைக் குட்டை, பண்ணைக்குட்டை, ஆழ்துளை கிணறு மானியம், மோட்டார் மானியம், pannai kuttai]
  benefit:
    en: Most states pay part of the cost of farm ponds, pipelines, pump sets or wells, at rates that they set each year.
    hi: ज़्यादातर राज्य खेत तालाब, पाइपलाइन, पंप सेट या बोरिंग पर अनुदान देते हैं, जिसकी दर वे हर साल तय करते हैं।
    ta: பண்ணைக் குட்டை, குழாய், மோட்டார், கிணறு ஆகியவற்றுக்குப் பெரும்பாலான மாநிலங்கள் ஆண்டுதோறும் நிர்ணயிக்கும் அளவில் மானியம் தருகின்றன.
  eligibility:
    en: Landholding farmers qualify, but new wells are usually refused where groundwater is overdrawn.
    hi: ज़मीन वाले किसान पात्र हैं, पर जहां भूजल बहुत गिर चुका है वहां नई बोरिंग आम तौर पर मंज़ूर नहीं होती।
    ta: நிலமுள்ள விவசாயிகளுக்குத் தகுதி உண்டு; நிலத்தடி நீர் மிகக் குறைந்த பகுதிகளில் புதிய கிணற்றுக்குப் பொதுவாக அனுமதி இல்லை.
  application:
    en: Apply on your state's agriculture portal or at the block office with your Aadhaar, land record and passbook, and wait for approval before you spend.
    hi: आधार, खतौनी और पासबुक के साथ राज्य के कृषि पोर्टल या ब्लॉक कार्यालय में आवेदन करें, और मंज़ूरी मिलने के बाद ही खर्च करें।
    ta: ஆதார், சிட்டா, வங்கிப் புத்தகத்துடன் மாநில வேளாண் இணையதளத்தில் அல்லது வட்டார அலுவலகத்தில் விண்ணப்பித்து, அனுமதி வந்த பிறகே செலவு செய்யுங்கள்.
  contact:
    en: Ask at your block agriculture office, or call the Kisan Call Centre.
    hi: ब्लॉक के कृषि कार्यालय में पूछें या किसान कॉल सेंटर पर फोन करें।
    ta: வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள் அல்லது கிசான் அழைப்பு மையத்தை அழையுங்கள்.
  phone: 1800-180-1551
  sources: [model_written]

- code: organic_farming_scheme
  name: {en: organic farming scheme, hi: जैविक खेती योजना, ta: இயற்கை வேளாண்மைத் திட்டம்}
  aliases: [pkvy, paramparagat krishi, natural farming mission, organic certification, organic farming subsidy, परंपरागत कृषि विकास, जैविक प्रमाणीकरण, जैविक खेती पर अनुदान, அங்ககச் சான்று, இயற்கை விவசாய மானியம்]
  benefit:
    en: Paramparagat Krishi Vikas Yojana gives 31,500 rupees a hectare over three years, of which 15,000 goes directly to the farmer for organic inputs.
    hi: परंपरागत कृषि विकास योजना में तीन साल में 31,500 रुपये प्रति हेक्टेयर की मदद है, जिसमें 15,000 जैविक आदानों के लिए सीधे किसान को मिलते हैं।
    ta: பாரம்பரிய வேளாண் வளர்ச்சித் திட்டத்தில் மூன்று ஆண்டுகளில் ஹெக்டேருக்கு 31,500 ரூபாய் உதவி உண்டு; அதில் 15,000 இயற்கை இடுபொருளுக்காக நேரடியாக விவசாயிக்கு வரும்.
  eligibility:
    en: You join as part of a group of neighbouring farmers.
    hi: इसमें आसपास के किसानों का समूह बनाकर जुड़ना होता है।
    ta: அருகிலுள்ள விவசாயிகளுடன் குழுவாகச் சேர வேண்டும்.
  application:
    en: Ask the block agriculture office to add you to an organic cluster.
    hi: ब्लॉक के कृषि कार्यालय से किसी जैविक क्लस्टर में जोड़ने को कहें।
    ta: இயற்கை வேளாண் தொகுப்பில் சேர்க்கும்படி வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள்.
  contact:
    en: Ask at your block agriculture office, or call the Kisan Call Centre.
    hi: ब्लॉक के कृषि कार्यालय में पूछें या किसान कॉल सेंटर पर फोन करें।
    ta: வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள் அல்லது கிசான் அழைப்பு மையத்தை அழையுங்கள்.
  phone: 1800-180-1551
  website: https://pgsindia-ncof.gov.in
  sources: [pkvy_release, model_written]
