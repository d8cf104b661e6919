- code: cropping_seasons
  category: sowing
  name: {en: cropping seasons, hi: फसल के मौसम, ta: பயிர்ப் பருவங்கள்}
  facts:
    - text:
        en: Kharif is sown in June and July, rabi in October and November, and zaid from late February to early April. In Tamil Nadu, kuruvai starts in June, samba in August and navarai in December.
        hi: खरीफ जून-जुलाई में, रबी अक्टूबर-नवंबर में और ज़ायद फ़रवरी के आखिर से अप्रैल की शुरुआत तक बोई जाती है।
        ta: குறுவை ஜூனிலும், சம்பா ஆகஸ்டிலும், நவரை டிசம்பரிலும் தொடங்கும். காரிஃப் ஜூன், ஜூலையிலும், ரபி அக்டோபர், நவம்பரிலும், கோடைப் பயிர் பிப்ரவரி இறுதியிலிருந்தும் விதைக்கப்படும்.
      sources: [model_written]

- code: own_seed
  category: sowing
  name: {en: your own seed, hi: घर का बीज, ta: சொந்த விதை}
  facts:
    - text:
        en: Keep seed only from healthy plants, and never from a hybrid or a diseased crop. Before sowing, sprout 100 seeds in a damp cloth; if fewer than 80 come up, sow more or buy fresh seed.
        hi: बीज सिर्फ़ स्वस्थ पौधों से रखें, हाइब्रिड या रोगी फसल से कभी नहीं। बोने से पहले 100 दाने गीले कपड़े में उगाएं; 80 से कम उगें तो बीज बढ़ाएं या नया लें।
        ta: நோயற்ற செடியிலிருந்து மட்டுமே விதை எடுங்கள்; வீரிய ஒட்டு அல்லது நோயுற்ற பயிரில் வேண்டாம். 100 விதையை ஈரத்துணியில் முளைக்க வையுங்கள்; 80க்குக் குறைந்தால் கூட்டி விதையுங்கள் அல்லது புதிது வாங்குங்கள்.
      sources: [model_written]
    - crops: [potato]
      text:
        en: Keep only healthy, unblemished potatoes for seed, as scab, scurf, blight and viruses pass to the next crop. Store them cold, and buy fresh seed every third year.
        hi: बीज के लिए सिर्फ़ स्वस्थ, बेदाग आलू रखें, क्योंकि खुरंड, काली पपड़ी, झुलसा और वायरस अगली फसल में जाते हैं। कोल्ड स्टोर में रखें और हर तीसरे साल नया बीज लें।
        ta: தழும்பு இல்லாத நல்ல கிழங்கை மட்டும் விதைக்கு வையுங்கள்; சொறி, கருகல், வைரஸ் அடுத்த பயிருக்குப் பரவும். குளிர்பதனத்தில் வைத்து, மூன்று ஆண்டுக்கு ஒருமுறை புது விதை வாங்குங்கள்.
      sources: [model_written]

- code: seed_soaking
  category: sowing
  name: {en: soaking seed, hi: बीज भिगोना, ta: விதை ஊறவைத்தல்}
  facts:
    - text:
        en: Soak hard seed such as okra or gourds overnight, and late wheat for 4 to 6 hours, then dry it in the shade and sow. Do not soak soybean or groundnut.
        hi: भिंडी या बेल वाली सब्ज़ी जैसे सख्त बीज रात भर और पछेती गेहूं 4 से 6 घंटे भिगोकर छाया में सुखाएं और बो दें। सोयाबीन और मूंगफली न भिगोएं।
        ta: வெண்டை, கொடிக் காய்கறி போன்ற கடின விதையை இரவு முழுவதும், தாமதக் கோதுமையை 4 முதல் 6 மணி நேரமும் ஊறவைத்து, நிழலில் உலர்த்தி விதையுங்கள். சோயா, நிலக்கடலையை ஊறவைக்காதீர்கள்.
      sources: [model_written]
    - crops: [rice]
      text:
        en: Soak paddy seed for 24 hours, drain it, and keep it under wet sacks for another day until it sprouts.
        hi: धान का बीज 24 घंटे भिगोएं, पानी निथारें और अंकुर निकलने तक एक दिन गीली बोरी में ढककर रखें।
        ta: நெல் விதையை 24 மணி நேரம் ஊறவைத்து, வடித்து, முளை கட்டும் வரை ஒரு நாள் ஈரச் சாக்கில் மூடி வையுங்கள்.
      sources: [model_written]

- code: gap_filling
  category: sowing
  name: {en: filling gaps and thinning, hi: खाली जगह भरना और छंटाई, ta: பாடு நிரப்பலும் களைத்தலும்}
  facts:
    - text:
        en: Fill gaps within 7 to 10 days of sowing or transplanting, with the same variety. Thin crowded plants at two to three weeks, when the soil is moist.
        hi: बुवाई या रोपाई के 7 से 10 दिन में उसी किस्म से खाली जगह भरें। घने पौधे दो-तीन हफ़्ते पर, नम मिट्टी में छांट दें।
        ta: விதைத்த அல்லது நட்ட 7 முதல் 10 நாளுக்குள் அதே ரகத்தால் பாடு நிரப்புங்கள். இரண்டு மூன்று வாரத்தில், மண் ஈரமாக இருக்கும்போது நெருக்கமான செடிகளைக் களையுங்கள்.
      sources: [model_written]

- code: earthing_up
  category: sowing
  name: {en: earthing up, hi: मिट्टी चढ़ाना, ta: மண் அணைத்தல்}
  facts:
    - text:
        en: 'Earth up after weeding and top dressing: potato and maize at about 30 days, groundnut at 40 to 45, and sugarcane at three to four months.'
        hi: 'निराई और खाद के बाद मिट्टी चढ़ाएं: आलू और मक्का में करीब 30 दिन पर, मूंगफली में 40 से 45 दिन पर और गन्ने में तीन-चार महीने पर।'
        ta: 'களையெடுத்து மேலுரம் இட்ட பின் மண் அணையுங்கள்: உருளை, மக்காச்சோளத்துக்கு 30 நாளிலும், நிலக்கடலைக்கு 40 முதல் 45 நாளிலும், கரும்புக்கு மூன்று நான்கு மாதத்திலும்.'
      sources: [model_written]

- code: land_levelling
  category: sowing
  name: {en: levelling land, hi: खेत समतल करना, ta: நிலம் சமன்படுத்தல்}
  facts:
    - text:
        en: Have the empty field laser-levelled every three or four years. It saves about a fifth of the water and evens out the crop; custom hiring centres rent the machine.
        hi: खाली खेत को हर तीन-चार साल में लेज़र से समतल कराएं। करीब पांचवां हिस्सा पानी बचता है और फसल एकसार होती है; मशीन कस्टम हायरिंग केंद्र से मिलती है।
        ta: மூன்று நான்கு ஆண்டுக்கு ஒருமுறை லேசர் கருவியால் சமன்படுத்துங்கள். ஐந்தில் ஒரு பங்கு நீர் மிச்சமாகி, பயிர் சீராகும்; வாடகை மையங்களில் கருவி கிடைக்கும்.
      sources: [model_written]

- code: protected_cultivation
  category: sowing
  name: {en: growing under cover, hi: संरक्षित खेती, ta: பாதுகாக்கப்பட்ட சாகுபடி}
  aliases: [polyhouse, low tunnel, shade net]
  facts:
    - text:
        en: Low plastic tunnels let you sow melons, cucumber and gourds in December or January; remove the cover in February. Polyhouses and shade nets suit capsicum, cucumber, tomato and flowers, and get a horticulture subsidy.
        hi: लो टनल में खरबूजा, खीरा और बेल वाली सब्ज़ियां दिसंबर-जनवरी में बो सकते हैं; फ़रवरी में प्लास्टिक हटा दें। पॉलीहाउस और शेड नेट शिमला मिर्च, खीरा, टमाटर और फूलों के लिए हैं, और इन पर अनुदान मिलता है।
        ta: குடைமிளகாய், வெள்ளரி, தக்காளி, மலர்களுக்குப் பசுமைக்குடிலும் நிழல்வலையும் ஏற்றவை; தோட்டக்கலை மானியம் உண்டு. குளிர்ப் பகுதியில் தாழ்வான கூடாரத்தில் டிசம்பர், ஜனவரியில் கொடிப்பயிர் விதைக்கலாம்.
      sources: [model_written]

- code: kitchen_garden
  category: sowing
  name: {en: kitchen garden, hi: गृह वाटिका, ta: வீட்டுத் தோட்டம்}
  facts:
    - text:
        en: Choose a spot with six hours of sun, and fill beds or bags with equal parts of soil, compost and coir pith. Start with greens, okra, tomato and chilli, and use only neem against pests.
        hi: छह घंटे धूप वाली जगह चुनें और क्यारी या थैलों में बराबर मिट्टी, कम्पोस्ट और कोकोपीट भरें। साग, भिंडी, टमाटर और मिर्च से शुरू करें और कीटों पर सिर्फ़ नीम डालें।
        ta: ஆறு மணி நேரம் வெயில் படும் இடத்தில், சம அளவு மண், மக்கு உரம், தென்னை நார்க்கழிவு நிரப்புங்கள். கீரை, வெண்டை, தக்காளி, மிளகாயில் தொடங்கி, பூச்சிக்கு வேம்பு மட்டும் பயன்படுத்துங்கள்.
      sources: [model_written]

- code: harvest_in_rain
  category: harvest
  name: {en: harvest and rain, hi: कटाई और बारिश, ta: அறுவடையும் மழையும்}
  facts:
    - text:
        en: If the crop is ripe, harvest before the rain and keep it under a tarpaulin, off the ground. Otherwise wait for two dry days, and dry any wet grain at once.
        hi: फसल पक गई हो तो बारिश से पहले काटकर ज़मीन से ऊपर तिरपाल में रखें। वरना दो सूखे दिन का इंतज़ार करें, और भीगा दाना तुरंत सुखाएं।
        ta: பயிர் முற்றியிருந்தால் மழைக்கு முன் அறுத்து, தரையில் படாமல் தார்ப்பாயில் மூடுங்கள். இல்லையெனில் இரண்டு வெயில் நாள் காத்திருங்கள்; நனைந்த தானியத்தை உடனே உலர்த்துங்கள்.
      sources: [model_written]

- code: haulm_cutting
  category: harvest
  name: {en: cutting potato tops, hi: आलू की बेल काटना, ta: உருளைச் செடி வெட்டுதல்}
  facts:
    - text:
        en: Cut potato tops 10 to 15 days before digging, so that the skins harden. For a seed crop in the plains, cut them by early January, before aphids bring viruses.
        hi: आलू की बेल खुदाई से 10 से 15 दिन पहले काटें ताकि छिलका पक जाए। मैदानों में बीज वाली फसल की बेल जनवरी की शुरुआत तक काट दें, माहू के वायरस लाने से पहले।
        ta: தோல் கெட்டியாக, தோண்டுவதற்கு 10 முதல் 15 நாள் முன் செடியை வெட்டுங்கள். சமவெளியில் விதைப் பயிரானால், அசுவினி வைரஸ் பரப்பும் முன் ஜனவரி தொடக்கத்துக்குள் வெட்டுங்கள்.
      sources: [model_written]
