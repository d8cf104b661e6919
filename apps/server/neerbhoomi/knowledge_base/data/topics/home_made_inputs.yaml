- code: jeevamrit
  category: fertilizer
  name: {en: jeevamrit, hi: जीवामृत, ta: ஜீவாமிர்தம்}
  aliases: [jeevamrut, jivamrut, jivamrit, jeevamruta, jeevamrutha, jeevamirtham, jiwamrit, ஜீவாமிர்தக் கரைசல்]
  facts:
    - text:
        en: For an acre of jeevamrit, stir 10 kg of cow dung, 10 litres of cow urine, 2 kg each of jaggery and gram flour, and some soil into 200 litres of water. Use it after two days.
        hi: एक एकड़ के जीवामृत के लिए 200 लीटर पानी में 10 किलो गोबर, 10 लीटर गोमूत्र, 2 किलो गुड़, उतना ही बेसन और मुट्ठी भर मिट्टी घोलें। दो दिन बाद इस्तेमाल करें।
        ta: ஒரு ஏக்கர் ஜீவாமிர்தத்துக்கு, 200 லிட்டர் நீரில் 10 கிலோ சாணம், 10 லிட்டர் கோமியம், தலா 2 கிலோ வெல்லம், பயறு மாவு, ஒரு பிடி மண் கலக்குங்கள். இரண்டு நாளில் பயன்படுத்தலாம்.
      details:
        - en: Keep it covered in the shade, and give it with the irrigation water.
          hi: इसे छाया में ढककर रखें और सिंचाई के पानी के साथ दें।
          ta: நிழலில் மூடி வைத்து, பாசன நீருடன் கலந்து விடுங்கள்.
      sources: [natural_farming_module]
    - kinds: [product.dose, product.water, product.method, product.interval, product.time]
      text:
        en: Give 200 litres of jeevamrit an acre with the irrigation every fortnight. To spray it, strain 1 litre into a 15-litre tank.
        hi: हर दो हफ्ते 200 लीटर जीवामृत प्रति एकड़ सिंचाई के साथ दें। छिड़कना हो तो 15 लीटर की टंकी में 1 लीटर छानकर मिलाएं।
        ta: இரு வாரத்துக்கு ஒருமுறை ஏக்கருக்கு 200 லிட்டர் ஜீவாமிர்தத்தைப் பாசன நீரில் விடுங்கள். தெளிக்க, 15 லிட்டர் டேங்குக்கு 1 லிட்டர் வடிகட்டிக் கலக்குங்கள்.
      sources: [natural_farming_module]

- code: ghanajeevamrit
  category: fertilizer
  name: {en: ghanajeevamrit, hi: घनजीवामृत, ta: கனஜீவாமிர்தம்}
  aliases: [ghan jeevamrit, ghanjivamrit, ghan jivamrut, घन जीवामृत, கன ஜீவாமிர்தம்]
  facts:
    - text:
        en: For ghanajeevamrit, knead 100 kg of cow dung with 1 kg of jaggery, 2 kg of gram flour and a little cow urine. Dry it, and spread it on an acre at sowing.
        hi: घनजीवामृत के लिए 100 किलो गोबर में 1 किलो गुड़, 2 किलो बेसन और थोड़ा गोमूत्र गूंधें। सुखाकर बुवाई के समय एक एकड़ में डालें।
        ta: கனஜீவாமிர்தத்துக்கு, 100 கிலோ சாணத்தில் 1 கிலோ வெல்லம், 2 கிலோ பயறு மாவு, சிறிது கோமியம் பிசையுங்கள். உலர்த்தி, விதைக்கும்போது ஒரு ஏக்கரில் இடுங்கள்.
      sources: [natural_farming_module]

- code: panchagavya
  category: fertilizer
  name: {en: panchagavya, hi: पंचगव्य, ta: பஞ்சகவ்யா}
  aliases: [panchgavya, panchakavya, panchagavyam, panchakaviya, பஞ்சகவ்யம், பஞ்சகாவ்யா, பஞ்சகாவியா]
  facts:
    - text:
        en: Strain 450 ml of panchagavya into a 15-litre tank and spray in the morning or evening, once a fortnight.
        hi: 15 लीटर की टंकी में 450 मिली पंचगव्य छानकर मिलाएं और हर दो हफ्ते सुबह या शाम छिड़कें।
        ta: 15 லிட்டர் டேங்குக்கு 450 மில்லி பஞ்சகவ்யாவை வடிகட்டிக் கலந்து, இரு வாரத்துக்கு ஒருமுறை காலை அல்லது மாலையில் தெளியுங்கள்.
      sources: [model_written]
    - kinds: [product.prepare]
      text:
        en: For panchagavya, keep 7 kg of cow dung with 1 kg of ghee for three days. Add 10 litres each of cow urine and water, and after a fortnight milk, curd, jaggery, coconut water and bananas.
        hi: पंचगव्य के लिए 7 किलो गोबर और 1 किलो घी मिलाकर तीन दिन रखें। फिर 10 लीटर गोमूत्र और उतना ही पानी, और दो हफ्ते बाद दूध, दही, गुड़, नारियल पानी और केले मिलाएं।
        ta: பஞ்சகவ்யாவுக்கு, 7 கிலோ சாணத்துடன் 1 கிலோ நெய் கலந்து மூன்று நாள் வையுங்கள். தலா 10 லிட்டர் கோமியமும் நீரும் சேர்த்து, இரு வாரம் கழித்துப் பால், தயிர், வெல்லம், இளநீர், வாழைப்பழம் சேருங்கள்.
      details:
        - en: Use 3 litres each of milk and coconut water, 2 litres of curd, 3 kg of jaggery and 12 bananas. Stir twice a day; it is ready in a month.
          hi: 3 लीटर दूध, उतना ही नारियल पानी, 2 लीटर दही, 3 किलो गुड़ और 12 केले लें। रोज़ दो बार चलाएं; एक महीने में तैयार हो जाता है।
          ta: தலா 3 லிட்டர் பால், இளநீர், 2 லிட்டர் தயிர், 3 கிலோ வெல்லம், 12 வாழைப்பழம் தேவை. தினமும் இருமுறை கலக்கினால் ஒரு மாதத்தில் தயாராகும்.
      sources: [model_written]

- code: fish_amino_acid
  category: fertilizer
  name: {en: fish amino acid, hi: मछली अमीनो अम्ल, ta: மீன் அமிலம்}
  aliases: [fish amino, meen amilam, மீன் அமினோ]
  facts:
    - text:
        en: For fish amino acid, seal equal weights of fish waste and jaggery in a bucket for about a month. Strain it, and spray 75 ml per 15-litre tank.
        hi: मछली अमीनो अम्ल के लिए बराबर वज़न का मछली का कचरा और गुड़ करीब एक महीने बंद बाल्टी में रखें। छानकर 15 लीटर की टंकी में 75 मिली छिड़कें।
        ta: மீன் அமிலத்துக்கு, சம எடை மீன் கழிவையும் வெல்லத்தையும் சுமார் ஒரு மாதம் மூடி வையுங்கள். வடிகட்டி, 15 லிட்டர் டேங்குக்கு 75 மில்லி தெளியுங்கள்.
      sources: [model_written]

- code: waste_decomposer
  category: fertilizer
  name: {en: waste decomposer, hi: वेस्ट डीकंपोजर, ta: வேஸ்ட் டீகம்போசர்}
  aliases: [west decomposer, pusa decomposer]
  facts:
    - text:
        en: Stir one bottle of waste decomposer and 2 kg of jaggery into 200 litres of water, and keep it shaded for a week. Sprinkle it on moist crop waste or manure.
        hi: 200 लीटर पानी में वेस्ट डीकंपोजर की एक शीशी और 2 किलो गुड़ घोलकर एक हफ्ते छाया में रखें। फिर इसे नम फसल अवशेष या गोबर पर छिड़कें।
        ta: 200 லிட்டர் நீரில் ஒரு பாட்டில் வேஸ்ட் டீகம்போசரும் 2 கிலோ வெல்லமும் கலந்து ஒரு வாரம் நிழலில் வையுங்கள். ஈரமான பயிர்க் கழிவு அல்லது எரு மீது தெளியுங்கள்.
      sources: [model_written]

- code: beejamrit
  category: sowing
  name: {en: beejamrit, hi: बीजामृत, ta: பீஜாமிர்தம்}
  aliases: [bijamrit, beejamrut, bijamrut, beejamrutha]
  facts:
    - text:
        en: For beejamrit, steep 5 kg of cow dung in 20 litres of water overnight. Add 5 litres of cow urine and 50 grams of lime, wait half a day, and coat the seed.
        hi: बीजामृत के लिए 5 किलो गोबर 20 लीटर पानी में रात भर भिगोएं। 5 लीटर गोमूत्र और 50 ग्राम चूना मिलाकर आधा दिन रखें, फिर बीज पर लगाएं।
        ta: பீஜாமிர்தத்துக்கு, 5 கிலோ சாணத்தை 20 லிட்டர் நீரில் இரவு ஊறவையுங்கள். 5 லிட்டர் கோமியம், 50 கிராம் சுண்ணாம்பு சேர்த்து, அரை நாள் கழித்து விதையில் கலக்குங்கள்.
      sources: [natural_farming_module]

- code: azolla
  category: sowing
  name: {en: azolla, hi: अजोला, ta: அசோலா}
  aliases: [azola, ajola, एजोला]
  facts:
    - text:
        en: Grow azolla in a shaded, lined pit with 10 centimetres of water, some soil and cow dung. Get the starter from a Krishi Vigyan Kendra, and harvest from the second week.
        hi: अजोला को छाया में, पन्नी बिछे गड्ढे में 10 सेंटीमीटर पानी, थोड़ी मिट्टी और गोबर में उगाएं। बीज कृषि विज्ञान केंद्र से लें; दूसरे हफ्ते से निकाल सकते हैं।
        ta: நிழலில், பாய் விரித்த குழியில் 10 சென்டிமீட்டர் நீர், சிறிது மண், சாணத்துடன் அசோலா வளருங்கள். வித்து வேளாண் அறிவியல் நிலையத்தில் கிடைக்கும்; இரண்டாம் வாரம் முதல் எடுக்கலாம்.
      sources: [model_written]

- code: neemastra
  category: pest
  name: {en: neemastra, hi: नीमास्त्र, ta: நீமாஸ்திரம்}
  aliases: [nimastra, neemastram, neem astra]
  facts:
    - text:
        en: For neemastra, steep 5 kg of crushed neem leaves, 5 litres of cow urine and 1 kg of dung in 100 litres of water for two days. Strain it and spray against sucking pests.
        hi: नीमास्त्र के लिए 5 किलो कुटी नीम की पत्ती, 5 लीटर गोमूत्र और 1 किलो गोबर 100 लीटर पानी में दो दिन रखें। छानकर रस चूसने वाले कीड़ों पर छिड़कें।
        ta: நீமாஸ்திரத்துக்கு, 5 கிலோ இடித்த வேப்பிலை, 5 லிட்டர் கோமியம், 1 கிலோ சாணத்தை 100 லிட்டர் நீரில் இரண்டு நாள் ஊறவையுங்கள். வடிகட்டி, சாறு உறிஞ்சும் பூச்சிகளுக்குத் தெளியுங்கள்.
      sources: [natural_farming_module]

- code: agniastra
  category: pest
  name: {en: agniastra, hi: अग्निअस्त्र, ta: அக்னி அஸ்திரம்}
  aliases: [agni astra, agneyastra, chilli garlic extract, garlic extract, अग्नि अस्त्र, आग्नेयास्त्र, பூண்டு கரைசல்]
  facts:
    - text:
        en: For agniastra, boil 5 kg of neem leaves and half a kilo each of chilli and garlic in 20 litres of cow urine. After two days, strain and spray 400 ml per 15-litre tank against caterpillars.
        hi: अग्निअस्त्र के लिए 5 किलो नीम की पत्ती और आधा-आधा किलो मिर्च व लहसुन 20 लीटर गोमूत्र में उबालें। दो दिन बाद छानकर 15 लीटर की टंकी में 400 मिली इल्लियों पर छिड़कें।
        ta: அக்னி அஸ்திரத்துக்கு, 5 கிலோ வேப்பிலை, தலா அரைக் கிலோ மிளகாய், பூண்டை 20 லிட்டர் கோமியத்தில் கொதிக்க வையுங்கள். இரண்டு நாளில் வடிகட்டி, 15 லிட்டர் டேங்குக்கு 400 மில்லி புழுக்களுக்குத் தெளியுங்கள்.
      sources: [natural_farming_module]

- code: brahmastra
  category: pest
  name: {en: brahmastra, hi: ब्रह्मास्त्र, ta: பிரம்மாஸ்திரம்}
  aliases: [bramhastra, bramastra]
  facts:
    - text:
        en: For brahmastra, boil 3 kg of neem leaves and 2 kg each of karanj, custard apple, papaya and guava leaves in 10 litres of cow urine. After two days, spray 400 ml per 15-litre tank.
        hi: ब्रह्मास्त्र के लिए 3 किलो नीम और करंज, सीताफल, पपीता, अमरूद में हर एक की 2 किलो पत्ती 10 लीटर गोमूत्र में उबालें। दो दिन बाद 15 लीटर की टंकी में 400 मिली छिड़कें।
        ta: பிரம்மாஸ்திரத்துக்கு, 3 கிலோ வேப்பிலை, தலா 2 கிலோ புங்கன், சீதா, பப்பாளி, கொய்யா இலைகளை 10 லிட்டர் கோமியத்தில் கொதிக்க வையுங்கள். இரண்டு நாளில் 15 லிட்டர் டேங்குக்கு 400 மில்லி தெளியுங்கள்.
      sources: [natural_farming_module]

- code: neem_kernel_extract
  category: pest
  name: {en: neem seed kernel extract, hi: निंबोली का अर्क, ta: வேப்பங்கொட்டைச் சாறு}
  aliases: [nske, neem seed extract, neem kernel, neem seed kernel, nimboli, निंबोली, வேப்பங்கொட்டை]
  facts:
    - text:
        en: For a 15-litre tank, soak 750 grams of crushed neem kernels overnight. Strain the liquid, top it up with water and a spoon of soap, and spray that evening.
        hi: 15 लीटर की टंकी के लिए 750 ग्राम कुटी निंबोली की गिरी रात भर भिगोएं। छानकर पानी और एक चम्मच साबुन मिलाएं और उसी शाम छिड़कें।
        ta: 15 லிட்டர் டேங்குக்கு 750 கிராம் இடித்த வேப்பங்கொட்டைப் பருப்பை இரவு ஊறவையுங்கள். வடிகட்டி, நீரும் ஒரு கரண்டி சோப்பும் சேர்த்து அன்று மாலையே தெளியுங்கள்.
      sources: [tnau_agriculture, model_written]

- code: bordeaux_preparation
  category: pest
  name: {en: making Bordeaux mixture, hi: बोर्डो मिश्रण बनाना, ta: போர்டோ கலவை தயாரித்தல்}
  aliases: [bordeaux, bordo, बोर्डो, போர்டோ]
  facts:
    - text:
        en: For Bordeaux mixture, dissolve 100 grams each of copper sulphate and lime separately, each in 5 litres of water in plastic buckets. Wearing gloves, pour the copper into the lime, and use it that day.
        hi: बोर्डो मिश्रण के लिए 100 ग्राम नीला थोथा और उतना ही चूना, अलग-अलग प्लास्टिक बाल्टी में 5 लीटर पानी में घोलें। दस्ताने पहनकर थोथे का घोल चूने में डालें और उसी दिन इस्तेमाल करें।
        ta: போர்டோ கலவைக்கு, தலா 100 கிராம் மயில்துத்தம், சுண்ணாம்பைத் தனித்தனி பிளாஸ்டிக் வாளியில் 5 லிட்டர் நீரில் கரையுங்கள். கையுறை அணிந்து, துத்தக் கரைசலைச் சுண்ணாம்பில் ஊற்றி அன்றே பயன்படுத்துங்கள்.
      sources: [model_written]
