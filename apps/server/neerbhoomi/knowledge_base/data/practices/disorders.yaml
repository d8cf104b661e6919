- code: even_moisture
  text:
    en: Water lightly and regularly, so that the soil is never very dry or flooded.
    hi: हल्की और नियमित सिंचाई करें, ताकि मिट्टी न बहुत सूखे न पानी भरे।
    ta: மண் அதிகம் காயாமலும் நீர் தேங்காமலும் லேசாக, சீராக நீர் பாய்ச்சுங்கள்.
- code: soil_test
  text:
    en: Confirm it with a soil test and add rotted manure before the next crop.
    hi: मिट्टी की जांच से पक्का करें और अगली फसल से पहले सड़ी गोबर खाद डालें।
    ta: மண் பரிசோதனையில் உறுதி செய்து, அடுத்த பயிருக்கு முன் மக்கிய எரு இடுங்கள்.
- code: give_due_urea
  text:
    en: Let any extra water drain, then give the urea dose that is due on moist soil.
    hi: फालतू पानी निकल जाने दें, फिर यूरिया की बाकी खुराक नम मिट्टी में दें।
    ta: அதிக நீரை வடித்த பின், இட வேண்டிய யூரியாவை ஈர மண்ணில் இடுங்கள்.
- code: place_phosphate
  text:
    en: Place DAP or superphosphate near the roots, and next time drill it at sowing.
    hi: डीएपी या सुपर फॉस्फेट जड़ों के पास दें, और अगली बार बुवाई के समय ही डालें।
    ta: டிஏபி அல்லது சூப்பர் பாஸ்பேட்டை வேர் அருகே இடுங்கள்; அடுத்த முறை அடியுரமாகவே இடுங்கள்.
- code: spare_pollinators
  text:
    en: Do not spray insecticide on open flowers, so that bees can pollinate them.
    hi: खिले फूलों पर कीटनाशक न छिड़कें, ताकि मधुमक्खियां परागण कर सकें।
    ta: தேனீக்கள் மகரந்தச் சேர்க்கை செய்ய, மலர்ந்த பூக்களில் பூச்சிக்கொல்லி தெளிக்காதீர்கள்.
- code: mulch_soil
  text:
    en: Cover the soil with straw or dry leaves to keep it cool and moist.
    hi: मिट्टी को ठंडा और नम रखने के लिए पुआल या सूखी पत्ती बिछाएं।
    ta: மண் குளிர்ச்சியாக, ஈரமாக இருக்க வைக்கோல் அல்லது சருகு மூடாக்கு இடுங்கள்.
- code: frost_irrigation
  text:
    en: Irrigate lightly on the evening before a cold, still night, and cover young plants.
    hi: ठंडी, शांत रात से पहले शाम को हल्की सिंचाई करें और छोटे पौधे ढक दें।
    ta: கடும் குளிர் இரவுக்கு முன் மாலையில் லேசாக நீர் பாய்ச்சி, இளம் செடிகளை மூடுங்கள்.
- code: avoid_windy_irrigation
  text:
    en: Do not irrigate when strong wind is expected, and drain the field if the crop has already fallen.
    hi: तेज़ हवा की आशंका हो तो सिंचाई न करें, और फसल गिर गई हो तो खेत का पानी निकाल दें।
    ta: பலத்த காற்று வரும்போது நீர் பாய்ச்சாதீர்கள்; பயிர் சாய்ந்திருந்தால் நீரை வடித்துவிடுங்கள்.
- code: leach_salts
  text:
    en: Flush the field with good water and drain it, and add gypsum only if a soil test shows alkali.
    hi: खेत में मीठा पानी भरकर निकालें, और जिप्सम तभी डालें जब जांच में मिट्टी क्षारीय निकले।
    ta: நல்ல நீரைத் தேக்கி வடியுங்கள்; மண் பரிசோதனையில் களர் எனத் தெரிந்தால் மட்டும் ஜிப்சம் இடுங்கள்.
- code: fill_gaps
  text:
    en: Break any soil crust, irrigate lightly and resow the gaps within ten days with tested seed.
    hi: मिट्टी की पपड़ी तोड़ें, हल्की सिंचाई करें और दस दिन के भीतर खाली जगह में परखा हुआ बीज बोएं।
    ta: மண் இறுக்கத்தை உடைத்து, லேசாக நீர் பாய்ச்சி, பத்து நாளுக்குள் போக்கிடங்களில் நல்ல விதையை ஊன்றுங்கள்.
- code: recover_from_spray
  text:
    en: Irrigate, spray nothing more for ten days, and keep a separate sprayer for weedkillers.
    hi: सिंचाई करें, दस दिन तक कोई और दवा न छिड़कें और खरपतवारनाशक के लिए अलग स्प्रेयर रखें।
    ta: நீர் பாய்ச்சி, பத்து நாளுக்கு வேறு மருந்து தெளிக்காமல் இருங்கள்; களைக்கொல்லிக்குத் தனித் தெளிப்பான் வையுங்கள்.
- code: lime_with_zinc
  text:
    en: Add half as much lime so that it does not scorch, and repeat after 10 days.
    hi: पत्तियां न जलें इसलिए इससे आधा चूना मिलाएं और 10 दिन बाद दोहराएं।
    ta: இலை கருகாமல் இருக்க அதில் பாதி அளவு சுண்ணாம்பு சேர்த்து, 10 நாட்கள் கழித்து மறுபடி தெளியுங்கள்.
- code: repeat_nutrient_spray
  text:
    en: Spray two or three times, a week apart.
    hi: एक-एक हफ्ते के अंतर पर दो या तीन छिड़काव करें।
    ta: ஒரு வார இடைவெளியில் இரண்டு அல்லது மூன்று முறை தெளியுங்கள்.
- code: copper_at_inlet
  text:
    en: When you refill the field, hang a cloth pouch of copper sulphate at the inlet, 500 grams an acre, unless the water reaches fish.
    hi: दोबारा पानी भरते समय नाके पर कपड़े की पोटली में प्रति एकड़ 500 ग्राम नीला थोथा रखें, पर पानी मछलियों तक जाता हो तो नहीं।
    ta: மீண்டும் நீர் பாய்ச்சும்போது ஏக்கருக்கு 500 கிராம் மயில் துத்தத்தைத் துணியில் கட்டி வாய்மடையில் வையுங்கள்; அந்த நீர் மீன்களுக்குச் சென்றால் வேண்டாம்.
