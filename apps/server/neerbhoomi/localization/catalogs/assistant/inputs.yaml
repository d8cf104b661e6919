which_product:
  en: Which product do you mean, or against which pest or disease?
  hi: कौन सी दवा या खाद की बात है, या किस कीट या रोग के लिए?
  ta: எந்த மருந்து அல்லது உரத்தைக் கேட்கிறீர்கள், எந்தப் பூச்சி அல்லது நோய்க்கு?
cost:
  fertilizer: &cost
    en: I have no prices of fertilizer, seed or pesticide. Pay no more than the price printed on the pack, and take a bill.
    hi: खाद, बीज या दवा के दाम मेरे पास नहीं हैं। पैकेट पर छपे दाम से ज़्यादा न दें और बिल ज़रूर लें।
    ta: உரம், விதை, மருந்தின் விலை என்னிடம் இல்லை. பாக்கெட்டில் அச்சிட்ட விலைக்கு மேல் தராதீர்கள்; ரசீது வாங்குங்கள்.
  pesticide: *cost
where:
  fertilizer:
    en: Buy it at your cooperative society or a licensed dealer, with your Aadhaar, and take a bill. I cannot see who has stock.
    hi: इसे आधार दिखाकर सहकारी समिति या लाइसेंस वाली दुकान से लें और बिल लें। किसके पास स्टॉक है, यह मुझे नहीं दिखता।
    ta: ஆதாருடன் கூட்டுறவுச் சங்கத்திலோ உரிமம் பெற்ற கடையிலோ ரசீதுடன் வாங்குங்கள். யாரிடம் இருப்பு உள்ளது என்று எனக்குத் தெரியாது.
  pesticide:
    en: Buy it from a licensed dealer, with a bill. The block agriculture office and the Krishi Vigyan Kendra also sell neem, traps and biological products.
    hi: इसे लाइसेंस वाली दुकान से बिल के साथ लें। नीम, ट्रैप और जैविक दवाएं ब्लॉक कृषि कार्यालय और कृषि विज्ञान केंद्र पर भी मिलती हैं।
    ta: உரிமம் பெற்ற கடையில் ரசீதுடன் வாங்குங்கள். வேம்பு, பொறிகள், உயிர் மருந்துகள் வட்டார வேளாண் அலுவலகத்திலும் வேளாண் அறிவியல் நிலையத்திலும் கிடைக்கும்.
mix:
  fertilizer:
    en: Urea, DAP and potash can be mixed just before you spread them. Keep zinc apart from DAP and super phosphate, and put no fertilizer in a pesticide's tank.
    hi: यूरिया, डीएपी और पोटाश को डालने से ठीक पहले मिला सकते हैं। जिंक को डीएपी और सुपर से अलग डालें, और दवा की टंकी में खाद न मिलाएं।
    ta: யூரியா, டிஏபி, பொட்டாஷை இடுவதற்குச் சற்று முன் கலக்கலாம். ஜிங்கை டிஏபி, சூப்பருடன் கலக்காதீர்கள்; மருந்து டேங்கில் உரம் சேர்க்காதீர்கள்.
  pesticide:
    en: Do not mix them unless both labels allow it. Apply them separately, three or four days apart.
    hi: दोनों के लेबल पर न लिखा हो तो इन्हें न मिलाएं। तीन-चार दिन के अंतर पर अलग-अलग डालें।
    ta: இரண்டு லேபிள்களும் அனுமதித்தால் தவிர கலக்காதீர்கள். மூன்று நான்கு நாள் இடைவெளியில் தனித்தனியாகப் பயன்படுத்துங்கள்.
order:
  fertilizer:
    en: Spread urea after watering, once you can walk in the field, and not before heavy rain. On heavy soil, just before a light watering also works.
    hi: यूरिया पानी के बाद डालें, जब खेत में पैर टिकने लगे; तेज़ बारिश से पहले नहीं। भारी मिट्टी में हल्के पानी से ठीक पहले भी डाल सकते हैं।
    ta: நீர் பாய்ச்சிய பின், வயலில் நடக்க முடிந்ததும் யூரியா இடுங்கள்; கனமழைக்கு முன் வேண்டாம். களிமண்ணில் லேசான பாசனத்துக்குச் சற்று முன்பும் இடலாம்.
  pesticide:
    en: Water first, and spray once the leaves are dry and you can walk in the field. Keep sprinklers off for a day afterwards.
    hi: पहले पानी दें, और जब पत्ते सूख जाएं और खेत में पैर टिकने लगे तब छिड़कें। उसके बाद एक दिन फव्वारा न चलाएं।
    ta: முதலில் நீர் பாய்ச்சுங்கள்; இலை உலர்ந்து வயலில் நடக்க முடிந்ததும் தெளியுங்கள். பிறகு ஒரு நாள் தெளிப்புப் பாசனம் வேண்டாம்.
  herbicide:
    en: Spray a weedkiller after watering, when the soil is moist but no water stands. Then wait two days before you water again.
    hi: खरपतवारनाशी पानी के बाद छिड़कें, जब मिट्टी में नमी हो पर पानी खड़ा न हो। फिर दो दिन पानी न दें।
    ta: நீர் பாய்ச்சிய பின், மண் ஈரமாக ஆனால் நீர் தேங்காமல் இருக்கும்போது களைக்கொல்லி தெளியுங்கள். பிறகு இரண்டு நாள் நீர் பாய்ச்சாதீர்கள்.
method:
  en: Place DAP and potash in the soil at sowing, near the seed. Spread urea evenly on moist soil when the leaves are dry.
  hi: डीएपी और पोटाश बुवाई पर बीज के पास मिट्टी में दें। यूरिया नम मिट्टी पर एकसार छिटकें, जब पत्ते सूखे हों।
  ta: டிஏபி, பொட்டாஷை விதைக்கும்போது விதைக்கு அருகில் மண்ணில் இடுங்கள். இலை உலர்ந்திருக்கும்போது யூரியாவை ஈர மண்ணில் சீராகத் தூவுங்கள்.
time:
  en: Use it as soon as the first signs show, on a calm, dry day, after the dew has dried or in the late afternoon.
  hi: पहले लक्षण दिखते ही इसे डालें, शांत और सूखे दिन, ओस सूखने के बाद या दिन ढले।
  ta: முதல் அறிகுறி தெரிந்ததுமே, காற்றும் மழையும் இல்லாத நாளில், பனி உலர்ந்த பின் அல்லது மாலையில் பயன்படுத்துங்கள்.
