# Naphthyl acetic acid 4.5 SL gives 10 ppm at 3.3 ml per 15 litres.
- code: flower_and_fruit_drop
  category: pest
  name: {en: flower and fruit drop, hi: फूल और फल झड़ना, ta: 'பூ, பிஞ்சு உதிர்வு'}
  aliases: [flower drop, flower droping, flower shedding, flower fall, fruit drop, fruit droping, fruit fall, dropping of flower, dropping of fruit, square drop, boll drop, phool jhad, phool gir, fal jhad, fal gir, phal gir, फूल झड़, फूल गिर, फल झड़, फल गिर, பூ உதிர்வு, பூ உதிர்தல், பூ கொட்டுது, பிஞ்சு உதிர்தல், காய் உதிர்வு]
  facts:
    - crops: [chilli]
      text:
        en: Against flower drop in chilli, spray 3.5 ml of naphthyl acetic acid 4.5 SL per 15-litre tank at flowering and a month later. Water evenly, and check for thrips.
        hi: मिर्च में फूल झड़ने पर 15 लीटर की टंकी में 3.5 मिली नेफ्थाइल एसिटिक एसिड 4.5 एसएल, फूल के समय और एक महीने बाद छिड़कें। पानी एकसार दें और थ्रिप्स देखें।
        ta: மிளகாயில் பூ உதிர்வுக்கு, 15 லிட்டர் டேங்குக்கு 3.5 மில்லி நாப்தைல் அசிட்டிக் அமிலம் 4.5 எஸ்எல், பூக்கும்போதும் ஒரு மாதம் கழித்தும் தெளியுங்கள். சீராக நீர் பாய்ச்சி, இலைப்பேன் உள்ளதா பாருங்கள்.
      sources: [tnau_horticulture, model_written]
    - crops: [tomato, mango]
      text:
        en: To hold flowers and young fruit, spray 6.5 ml of naphthyl acetic acid 4.5 SL per 15-litre tank at flowering, and never more. Water lightly and regularly once fruit has set.
        hi: फूल और छोटे फल रोकने के लिए फूल के समय 15 लीटर की टंकी में 6.5 मिली नेफ्थाइल एसिटिक एसिड 4.5 एसएल छिड़कें, इससे ज़्यादा नहीं। फल बनने के बाद हल्का, नियमित पानी दें।
        ta: பூவும் பிஞ்சும் உதிராமல் இருக்க, பூக்கும்போது 15 லிட்டர் டேங்குக்கு 6.5 மில்லி நாப்தைல் அசிட்டிக் அமிலம் 4.5 எஸ்எல் தெளியுங்கள்; அளவைக் கூட்டக் கூடாது. பிஞ்சு பிடித்த பின் லேசாக, சீராக நீர் பாய்ச்சுங்கள்.
      sources: [tnau_horticulture, model_written]
    - crops: [cotton]
      text:
        en: Against square and boll drop in cotton, spray 3.5 ml of naphthyl acetic acid 4.5 SL per 15-litre tank, and repeat after a fortnight. Avoid dry or waterlogged soil, and check for bollworms.
        hi: कपास में फूल-टिंडे झड़ने पर 15 लीटर की टंकी में 3.5 मिली नेफ्थाइल एसिटिक एसिड 4.5 एसएल छिड़कें और दो हफ्ते बाद दोहराएं। सूखे और जलभराव से बचाएं, और सुंडी देखें।
        ta: பருத்தியில் சப்பை, காய் உதிர்வுக்கு 15 லிட்டர் டேங்குக்கு 3.5 மில்லி நாப்தைல் அசிட்டிக் அமிலம் 4.5 எஸ்எல் தெளித்து, இரு வாரத்தில் மீண்டும் தெளியுங்கள். வறட்சியையும் நீர்த்தேக்கத்தையும் தவிர்த்து, காய்ப்புழு உள்ளதா பாருங்கள்.
      sources: [model_written]
    - crops: [citrus, pomegranate, papaya, guava, amla, sapota, jackfruit, litchi, ber, jamun, apple, drumstick, custard_apple]
      text:
        en: Against flower and fruit drop, water lightly and regularly, and mulch the basins. Spray 75 grams of zinc sulphate and 15 grams of borax per 15-litre tank after fruit set.
        hi: फूल और फल झड़ने से रोकने के लिए हल्का, नियमित पानी दें और थालों में मल्च बिछाएं। फल बनने पर 15 लीटर की टंकी में 75 ग्राम जिंक सल्फेट और 15 ग्राम बोरेक्स छिड़कें।
        ta: பூ, பிஞ்சு உதிர்வைத் தடுக்க லேசாக, சீராக நீர் பாய்ச்சி, மூடாக்கு இடுங்கள். பிஞ்சு பிடித்ததும் 15 லிட்டர் டேங்குக்கு 75 கிராம் ஜிங்க் சல்பேட்டும் 15 கிராம் போராக்ஸும் தெளியுங்கள்.
      sources: [tnau_horticulture, model_written]
    - crops: [cucumber, watermelon, muskmelon, pumpkin, bottle_gourd, bitter_gourd, ridge_gourd, snake_gourd, sponge_gourd, ash_gourd, pointed_gourd, round_gourd, ivy_gourd]
      text:
        en: Male flowers of gourds and melons fall naturally. If tiny fruits drop, pollinate the open female flowers by hand, water evenly, and spray 15 grams of borax per 15-litre tank.
        hi: बेल वाली फसलों के नर फूल अपने आप झड़ते हैं। छोटे फल गिरें तो खिले मादा फूलों में हाथ से परागण करें, पानी एकसार दें और 15 लीटर की टंकी में 15 ग्राम बोरेक्स छिड़कें।
        ta: கொடிப் பயிர்களில் ஆண் பூ உதிர்வது இயல்பு. பிஞ்சு உதிர்ந்தால் பெண் பூக்களில் கையால் மகரந்தம் சேர்த்து, சீராக நீர் பாய்ச்சி, 15 லிட்டர் டேங்குக்கு 15 கிராம் போராக்ஸ் தெளியுங்கள்.
      details:
        - en: 'Cut a fallen fruit open: maggots inside mean fruit fly, which needs traps.'
          hi: 'गिरा फल काटकर देखें: अंदर कीड़े हों तो यह फल मक्खी है, जिसके लिए ट्रैप लगाएं।'
          ta: 'உதிர்ந்த பிஞ்சை வெட்டிப் பாருங்கள்: உள்ளே புழு இருந்தால் அது பழ ஈ; பொறி வையுங்கள்.'
      sources: [model_written]
