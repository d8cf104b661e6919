- code: watering_time_of_day
  category: irrigation
  name: {en: time of day for watering, hi: सिंचाई का समय, ta: பாசன நேரம்}
  facts:
    - text:
        en: Water in the morning or evening; night is fine too, if that is when you have power. In a cold spell, an evening watering also guards against frost.
        hi: सुबह या शाम पानी दें; बिजली रात में आती हो तो रात भी ठीक है। ठंड में शाम की सिंचाई पाले से भी बचाती है।
        ta: காலை அல்லது மாலையில் பாய்ச்சுங்கள்; மின்சாரம் இரவில் வந்தால் இரவும் சரி. குளிர் காலத்தில் மாலைப் பாசனம் உறைபனியிலிருந்தும் காக்கும்.
      sources: [model_written]

- code: missed_watering
  category: irrigation
  name: {en: a late watering, hi: सिंचाई में देरी, ta: தாமதப் பாசனம்}
  facts:
    - text:
        en: A day or two late does little harm in cool weather. Missing a whole watering around flowering, or while grain or tubers fill, can cost 10 to 25 percent of the yield.
        hi: ठंडे मौसम में एक-दो दिन की देरी से खास नुकसान नहीं होता। फूल आने या दाना-कंद भरने के समय पूरा पानी छूटे तो पैदावार 10 से 25 प्रतिशत घट सकती है।
        ta: குளிர்ந்த வானிலையில் ஓரிரு நாள் தாமதத்தால் பெரிய பாதிப்பு இல்லை. பூக்கும்போதோ மணி, கிழங்கு பிடிக்கும்போதோ ஒரு பாசனம் தவறினால் மகசூல் 10 முதல் 25 சதவீதம் குறையலாம்.
      sources: [model_written]
    - crops: [wheat, barley]
      text:
        en: A day or two late does little harm. In wheat, a whole watering missed at crown roots can cost a quarter of the yield, and one missed at jointing, flowering or grain filling about a tenth or more.
        hi: एक-दो दिन की देरी से खास नुकसान नहीं। गेहूं में शिखर जड़ वाला पानी छूटे तो चौथाई पैदावार, और गांठ, फूल या दाना भरते समय छूटे तो करीब दसवां हिस्सा या ज़्यादा घट सकता है।
        ta: ஓரிரு நாள் தாமதம் பரவாயில்லை. கோதுமையில் கிரீட வேர்ப் பாசனம் தவறினால் கால் பங்கு மகசூலும், கணு, பூ, மணி பிடிக்கும்போது தவறினால் பத்தில் ஒரு பங்குக்கு மேலும் குறையலாம்.
      sources: [model_written]

- code: watering_in_wind
  category: irrigation
  name: {en: watering in wind, hi: हवा में सिंचाई, ta: காற்றில் பாசனம்}
  facts:
    - text:
        en: A tall crop can fall if strong wind comes while the soil is soft. Water it lightly, on a calm day or evening, and wait if a storm is forecast.
        hi: ज़मीन नरम हो और तेज़ हवा चले तो ऊंची फसल गिर सकती है। हवा शांत हो तब हल्का पानी दें, और आंधी का अनुमान हो तो रुकें।
        ta: மண் இளகியிருக்கும்போது பலத்த காற்று வந்தால் உயரமான பயிர் சாயலாம். காற்று இல்லாதபோது லேசாகப் பாய்ச்சுங்கள்; புயல் அறிவிப்பு இருந்தால் காத்திருங்கள்.
      sources: [model_written]

- code: watering_at_flowering
  category: irrigation
  name: {en: watering at flowering, hi: फूल पर सिंचाई, ta: பூக்கும்போது பாசனம்}
  facts:
    - text:
        en: Most crops must not go dry in flower, so water when it is due, but lightly and in calm air. Standing water makes flowers drop.
        hi: फूल के समय ज़्यादातर फसलें सूखनी नहीं चाहिए, इसलिए समय पर पानी दें, पर हल्का और शांत हवा में। पानी खड़ा रहने से फूल झड़ते हैं।
        ta: பூக்கும்போது பெரும்பாலான பயிர்கள் காயக்கூடாது; உரிய நேரத்தில், காற்று இல்லாதபோது லேசாகப் பாய்ச்சுங்கள். நீர் தேங்கினால் பூ உதிரும்.
      sources: [model_written]
    - crops: [chickpea, lentil]
      text:
        en: Water gram and lentil lightly just before flowering and again as pods fill, but not in full flower. On deep black soil one watering is often enough.
        hi: चने और मसूर को फूल आने से ठीक पहले और फली भरते समय हल्का पानी दें, पूरे फूल में नहीं। गहरी काली मिट्टी में अक्सर एक पानी काफ़ी है।
        ta: கொண்டைக்கடலை, மசூருக்குப் பூக்கும் முன்பும் காய் பிடிக்கும்போதும் லேசாகப் பாய்ச்சுங்கள்; முழுப் பூவில் வேண்டாம். ஆழமான கரிசலில் ஒரு பாசனமே போதும்.
      sources: [model_written]
    - crops: [mango, litchi]
      text:
        en: Do not water grown mango or litchi for two months before flowering, or in full bloom. Start again once the fruit is the size of a pea.
        hi: बड़े आम या लीची को बौर से दो महीने पहले और पूरे बौर में पानी न दें। फल मटर के दाने जितना हो जाए तब फिर शुरू करें।
        ta: வளர்ந்த மா, லிச்சிக்குப் பூப்பதற்கு இரண்டு மாதம் முன்பிருந்து முழுப் பூ வரை நீர் வேண்டாம். பிஞ்சு பட்டாணி அளவானதும் மீண்டும் தொடங்குங்கள்.
      sources: [model_written]

- code: watering_depth
  category: irrigation
  name: {en: light or heavy watering, hi: हल्की या भारी सिंचाई, ta: லேசான அல்லது அதிகப் பாசனம்}
  facts:
    - text:
        en: Give only the amount that I advise for your field, and let no water stand for more than a few hours, except in paddy. Extra water washes urea away and yellows the crop.
        hi: खेत के लिए जितना मैं बताऊं उतना ही पानी दें, और धान के अलावा कुछ घंटों से ज़्यादा पानी खड़ा न रहने दें। फालतू पानी यूरिया बहा देता है और फसल पीली करता है।
        ta: உங்கள் வயலுக்கு நான் சொல்லும் அளவே பாய்ச்சுங்கள்; நெல் தவிர மற்றவற்றில் சில மணிக்கு மேல் நீர் நிற்கக்கூடாது. அதிக நீர் யூரியாவை அடித்துச்சென்று பயிரை மஞ்சளாக்கும்.
      sources: [model_written]

- code: watering_by_soil
  category: irrigation
  name: {en: soil type and watering, hi: मिट्टी और सिंचाई, ta: மண் வகையும் பாசனமும்}
  facts:
    - text:
        en: Sandy soil holds little, so it needs lighter and more frequent waterings; clay needs fewer and deeper ones. My advice already uses the soil that is saved for your field.
        hi: रेतीली मिट्टी कम पानी रोकती है, इसलिए हल्का और बार-बार पानी चाहिए; चिकनी में कम बार पर गहरा। मेरी सलाह में आपके खेत की दर्ज मिट्टी पहले से शामिल है।
        ta: மணல் நிலம் குறைவாக நீர் பிடிக்கும்; அடிக்கடி லேசாகப் பாய்ச்ச வேண்டும். களிமண்ணுக்குக் குறைந்த முறை, ஆழமாக. உங்கள் வயலின் மண் வகையை ஏற்கனவே கணக்கில் கொள்கிறேன்.
      sources: [model_written]

- code: soil_feel_test
  category: irrigation
  name: {en: checking soil by hand, hi: हाथ से मिट्टी की जांच, ta: கையால் மண் சோதனை}
  facts:
    - text:
        en: Dig one hand deep and squeeze a fistful. If it keeps your finger marks, wait; if it falls apart, water. Check every three or four days, and before each watering.
        hi: एक हाथ गहरा खोदकर मुट्ठी भर मिट्टी दबाएं। उंगलियों के निशान रहें तो रुकें, बिखर जाए तो पानी दें। हर तीन-चार दिन में और हर सिंचाई से पहले जांचें।
        ta: ஒரு சாண் ஆழம் தோண்டி ஒரு பிடி மண்ணை அழுத்துங்கள். விரல் தடம் நின்றால் காத்திருங்கள்; உதிர்ந்தால் பாய்ச்சுங்கள். மூன்று நான்கு நாளுக்கு ஒருமுறை பாருங்கள்.
      sources: [model_written]

- code: paddy_water_level
  category: irrigation
  name: {en: water level in paddy, hi: धान में पानी का स्तर, ta: நெல் வயலில் நீர் மட்டம்}
  facts:
    - text:
        en: Keep 2 centimetres of water after transplanting, and at most 5 later. Let it sink for two days before you refill, except at flowering, and drain the field two weeks before harvest.
        hi: रोपाई के बाद 2 सेंटीमीटर और बाद में ज़्यादा से ज़्यादा 5 सेंटीमीटर पानी रखें। फूल के समय को छोड़कर, पानी सूखने के दो दिन बाद भरें, और कटाई से दो हफ़्ते पहले निकाल दें।
        ta: நட்ட பின் 2 சென்டிமீட்டரும் பிறகு அதிகபட்சம் 5 சென்டிமீட்டரும் நீர் நிறுத்துங்கள். பூக்கும் காலம் தவிர, நீர் வடிந்து இரண்டு நாள் கழித்துப் பாய்ச்சுங்கள்; அறுவடைக்கு இரு வாரம் முன் வடியுங்கள்.
      sources: [model_written]

- code: irrigation_methods
  category: irrigation
  name: {en: ways to irrigate, hi: सिंचाई के तरीके, ta: பாசன முறைகள்}
  facts:
    - text:
        en: Drip suits orchards, vegetables, cotton and cane, and saves about 40 percent of the water. Sprinklers suit wheat, pulses and sandy or uneven land. Furrows save more than flooding.
        hi: ड्रिप बाग, सब्ज़ी, कपास और गन्ने के लिए अच्छी है और करीब 40 प्रतिशत पानी बचाती है। फव्वारा गेहूं, दलहन और रेतीली या ऊंची-नीची ज़मीन के लिए ठीक है। नालियों में भराव से कम पानी लगता है।
        ta: தோட்டம், காய்கறி, பருத்தி, கரும்புக்குச் சொட்டு நீர் ஏற்றது; சுமார் 40 சதவீத நீர் மிச்சம். கோதுமை, பயறு, மணல் அல்லது மேடுபள்ள நிலத்துக்குத் தெளிப்பு நீர் நல்லது. பாத்தியை விடச் சால் பாசனம் சிக்கனம்.
      sources: [model_written]

- code: pump_flow
  category: irrigation
  name: {en: a pump's flow, hi: पंप का बहाव, ta: மோட்டாரின் நீர் வரத்து}
  facts:
    - text:
        en: Your pump's size decides the hours that I advise, so enter it under Pump and water supply on the Irrigation tab. To be exact, time how long it takes to fill a 200-litre drum.
        hi: पंप के हिसाब से ही मैं घंटे बताती हूँ, इसलिए सिंचाई टैब पर पंप की जानकारी भरें। पक्के हिसाब के लिए देखें कि 200 लीटर का ड्रम कितनी देर में भरता है।
        ta: மோட்டாரின் அளவை வைத்தே நேரம் சொல்கிறேன்; பாசனம் பக்கத்தில் மோட்டார் விவரத்தைப் பதியுங்கள். துல்லியத்துக்கு, 200 லிட்டர் டிரம் நிரம்பும் நேரத்தை அளவிடுங்கள்.
      sources: [model_written]

- code: pump_trouble
  category: irrigation
  name: {en: a weak pump or well, hi: कमज़ोर पंप या बोर, ta: பலவீனமான மோட்டார் அல்லது கிணறு}
  facts:
    - text:
        en: Switch the power off, and have a mechanic check the voltage, foot valve and water level. If the well itself is failing, a recharge pit that takes the rain's runoff can revive it.
        hi: बिजली बंद करके मिस्त्री से वोल्टेज, फुट वाल्व और पानी का स्तर जंचवाएं। बोर ही सूख रहा हो तो बारिश का पानी उतारने वाला रिचार्ज गड्ढा मदद कर सकता है।
        ta: மின்சாரத்தை நிறுத்தி, மின்னழுத்தம், ஃபுட் வால்வு, நீர்மட்டத்தை மெக்கானிக்கிடம் சோதியுங்கள். கிணறே வற்றினால், மழைநீரை இறக்கும் செறிவூட்டுக் குழி உதவலாம்.
      sources: [model_written]

- code: mulching
  category: irrigation
  name: {en: mulching, hi: मल्चिंग, ta: மூடாக்கு}
  aliases: [mulch, plastic mulch, पलवार]
  facts:
    - text:
        en: Cover the soil between plants with a hand's thickness of straw or leaves, or with 25-micron plastic over drip for vegetables. It saves about a quarter of the water and stops most weeds.
        hi: पौधों के बीच चार अंगुल पुआल या पत्तियां बिछाएं, या सब्ज़ियों में ड्रिप के ऊपर 25 माइक्रोन की प्लास्टिक। करीब चौथाई पानी बचता है और खरपतवार रुकते हैं।
        ta: செடிகளுக்கு இடையே நான்கு விரல் கனத்துக்கு வைக்கோல், சருகு, அல்லது காய்கறிக்குச் சொட்டுக்குழாய் மேல் 25 மைக்ரான் விரிப்பு இடுங்கள். கால் பங்கு நீர் மிச்சம்; களையும் குறையும்.
      sources: [model_written]
