- code: advice_method
  category: irrigation
  name: {en: how the advice is made, hi: सलाह कैसे बनती है, ta: ஆலோசனை உருவாகும் முறை}
  facts:
    - text:
        en: I add up the rain and your waterings, take away what the crop uses in each day's weather, and correct that with satellite images. It is an estimate, so if in doubt, feel the soil and tell me.
        hi: मैं बारिश और आपकी सिंचाई जोड़ती हूँ, रोज़ के मौसम में फसल की खपत घटाती हूँ और सैटेलाइट तस्वीर से मिलाती हूँ। यह अनुमान है, इसलिए शक हो तो मिट्टी छूकर मुझे बताएं।
        ta: மழையையும் உங்கள் பாசனத்தையும் கூட்டி, அன்றாட வானிலையில் பயிர் எடுப்பதைக் கழித்து, செயற்கைக்கோள் படத்தால் சரிபார்க்கிறேன். இது மதிப்பீடுதான்; சந்தேகமானால் மண்ணைத் தொட்டுச் சொல்லுங்கள்.
      sources: [model_written]

- code: ndvi_meaning
  category: growth
  name: {en: NDVI, hi: एनडीवीआई, ta: என்டிவிஐ}
  facts:
    - text:
        en: NDVI is the satellite's measure of green leaf, from 0 to 1. Bare soil is below 0.2, and a full, healthy crop above 0.7. The other indices show leaf colour and leaf water.
        hi: एनडीवीआई सैटेलाइट से नापी हरियाली है, 0 से 1 तक। खाली ज़मीन 0.2 से कम और भरी स्वस्थ फसल 0.7 से ऊपर होती है। बाकी सूचकांक पत्ती का रंग और पानी बताते हैं।
        ta: என்டிவிஐ என்பது செயற்கைக்கோள் அளக்கும் பசுமை, 0 முதல் 1 வரை. வெறும் நிலம் 0.2க்குக் கீழ்; செழித்த பயிர் 0.7க்கு மேல். மற்ற குறியீடுகள் இலையின் நிறத்தையும் நீரையும் காட்டும்.
      sources: [model_written]

- code: map_colours
  category: growth
  name: {en: the map's colours, hi: नक्शे के रंग, ta: வரைபட நிறங்கள்}
  facts:
    - text:
        en: 'On the health map, green is doing well, and yellow or red is weaker than the rest of the field. Go and look there: it can be dryness, a pest, or only a tree or a path.'
        hi: 'सेहत के नक्शे में हरा हिस्सा ठीक है, और पीला या लाल बाकी खेत से कमज़ोर। वहां जाकर देखें: सूखापन, कीट, या सिर्फ़ पेड़ या रास्ता भी हो सकता है।'
        ta: 'பயிர்நிலை வரைபடத்தில் பச்சை நன்றாக உள்ளது; மஞ்சள், சிவப்பு மற்ற பகுதியை விடப் பலவீனம். அங்கே போய்ப் பாருங்கள்: வறட்சி, பூச்சி, அல்லது மரமோ பாதையோ ஆகலாம்.'
      sources: [model_written]

- code: sensor_use
  category: irrigation
  name: {en: the soil sensor, hi: मिट्टी का सेंसर, ta: மண் சென்சார்}
  facts:
    - text:
        en: You do not need a sensor, but one makes the advice more exact. Open the field, choose Soil sensor, and stand beside it with Bluetooth on.
        hi: सेंसर ज़रूरी नहीं, पर उससे सलाह और सटीक होती है। खेत खोलकर मिट्टी का सेंसर चुनें और ब्लूटूथ चालू करके उसके पास खड़े हों।
        ta: சென்சார் அவசியமில்லை; இருந்தால் ஆலோசனை இன்னும் துல்லியமாகும். வயலைத் திறந்து மண் சென்சாரைத் தேர்ந்து, புளூடூத் இயக்கி அதன் அருகே நில்லுங்கள்.
      sources: [model_written]

- code: editing_fields
  category: other
  name: {en: adding or changing a field, hi: खेत जोड़ना या बदलना, ta: 'வயலைச் சேர்த்தல், மாற்றுதல்'}
  facts:
    - text:
        en: I cannot do that by voice. On the Fields tab you can add a field, or open one to change its crop and sowing date, record the harvest or delete it.
        hi: यह बोलकर नहीं होता। खेत टैब पर नया खेत जोड़ सकते हैं, या खेत खोलकर फसल और बुवाई की तारीख बदल, कटाई दर्ज या उसे हटा सकते हैं।
        ta: இதைக் குரலால் செய்ய முடியாது. வயல் பக்கத்தில் புதிய வயலைச் சேர்க்கலாம்; வயலைத் திறந்து பயிர், விதைப்புத் தேதியை மாற்றலாம், அறுவடையைப் பதியலாம், நீக்கலாம்.
      sources: [model_written]

- code: pump_settings
  category: irrigation
  name: {en: pump and power hours, hi: पंप और बिजली के घंटे, ta: மோட்டாரும் மின் நேரமும்}
  facts:
    - text:
        en: Enter your pump, power hours or canal turn under Pump and water supply on the Irrigation tab. I then fit each watering into them.
        hi: सिंचाई टैब पर पंप की जानकारी में अपना पंप, बिजली के घंटे या नहर की बारी भरें। फिर मैं हर सिंचाई उसी हिसाब से बताऊँगी।
        ta: பாசனம் பக்கத்தில் மோட்டார் விவரத்தில் உங்கள் மோட்டார், மின் நேரம் அல்லது வாய்க்கால் முறையைப் பதியுங்கள். அதற்கேற்பப் பாசனம் சொல்வேன்.
      sources: [model_written]

- code: app_alerts
  category: other
  name: {en: reminders, hi: याद दिलाना, ta: நினைவூட்டல்}
  facts:
    - text:
        en: I cannot set a reminder by voice. Turn alerts on or off in Settings, and the app tells you when water is due or bad weather is coming.
        hi: मैं बोलकर रिमाइंडर नहीं लगा सकती। सेटिंग में सूचनाएं चालू या बंद करें; पानी का समय होने या मौसम बिगड़ने पर ऐप बता देगा।
        ta: குரலால் நினைவூட்டல் வைக்க முடியாது. அமைப்பில் அறிவிப்புகளை இயக்கினால், நீர் தேவைப்படும்போதும் மோசமான வானிலைக்கு முன்பும் செயலி சொல்லும்.
      sources: [model_written]

- code: offline_use
  category: other
  name: {en: without a network, hi: बिना नेटवर्क, ta: நெட்வொர்க் இல்லாதபோது}
  facts:
    - text:
        en: Without a network the app shows the last advice and keeps what you log, then sends it later. Talking to me needs a connection.
        hi: बिना नेटवर्क ऐप पिछली सलाह दिखाता है और आपकी एंट्री संभालकर बाद में भेज देता है। मुझसे बात करने के लिए नेटवर्क चाहिए।
        ta: நெட்வொர்க் இல்லாதபோது செயலி கடைசி ஆலோசனையைக் காட்டும்; உங்கள் பதிவுகளை வைத்திருந்து பிறகு அனுப்பும். என்னுடன் பேச இணைப்பு தேவை.
      sources: [model_written]

- code: sharing_reports
  category: other
  name: {en: sharing a report, hi: रिपोर्ट भेजना, ta: அறிக்கையைப் பகிர்தல்}
  facts:
    - text:
        en: Open the field and choose PDF report. You can then send it on WhatsApp or print it.
        hi: खेत खोलकर पीडीएफ रिपोर्ट चुनें। फिर उसे व्हाट्सऐप पर भेज या छपवा सकते हैं।
        ta: வயலைத் திறந்து பிடிஎஃப் அறிக்கையைத் தேர்ந்தெடுங்கள். அதை வாட்ஸ்அப்பில் அனுப்பலாம் அல்லது அச்சிடலாம்.
      sources: [model_written]

- code: photo_diagnosis
  category: pest
  name: {en: photos of plants, hi: पौधे की फोटो, ta: செடியின் புகைப்படம்}
  facts:
    - text:
        en: I cannot look at a photo. Tell me the crop and what you see on it, and I will show drawings of the likely causes.
        hi: मैं फोटो नहीं देख सकती। फसल और उस पर जो दिख रहा है वह बताएं, मैं संभावित कारणों के चित्र दिखा दूँगी।
        ta: புகைப்படத்தை என்னால் பார்க்க முடியாது. பயிரையும் அதில் தெரிவதையும் சொல்லுங்கள்; சாத்தியமான காரணங்களைப் படமாகக் காட்டுகிறேன்.
      sources: [model_written]

- code: app_cost
  category: other
  name: {en: the app's cost, hi: ऐप का खर्च, ta: செயலியின் கட்டணம்}
  facts:
    - text:
        en: The app is free, apart from your mobile data. Other farmers cannot see your fields, your voice is not stored, and you can delete your account in Settings.
        hi: ऐप मुफ़्त है, बस मोबाइल डेटा लगता है। दूसरे किसान आपके खेत नहीं देख सकते, आपकी आवाज़ सहेजी नहीं जाती, और सेटिंग में खाता मिटा सकते हैं।
        ta: செயலி இலவசம்; மொபைல் டேட்டா மட்டுமே ஆகும். உங்கள் வயலை மற்ற விவசாயிகள் பார்க்க முடியாது; குரல் சேமிக்கப்படாது; அமைப்பில் கணக்கை நீக்கலாம்.
      sources: [model_written]

- code: savings
  category: irrigation
  name: {en: water saved, hi: अब तक की बचत, ta: மிச்சமான நீர்}
  facts:
    - text:
        en: I cannot say what you saved, as I do not know what you would have used. Ask me how much water or pump time this season took, and compare it with last year.
        hi: बचत मैं नहीं बता सकती, क्योंकि पता नहीं आप वैसे कितना लगाते। मुझसे इस सीज़न का कुल पानी या पंप के घंटे पूछें और पिछले साल से मिला लें।
        ta: மிச்சத்தைச் சொல்ல முடியாது; இல்லையெனில் எவ்வளவு பாய்ச்சியிருப்பீர்கள் என்று தெரியாது. இந்தப் பருவ மொத்த நீரையோ மோட்டார் நேரத்தையோ கேட்டு, கடந்த ஆண்டுடன் ஒப்பிடுங்கள்.
      sources: [model_written]
