# Fungicide amounts are those of the national register for the crop.
- kinds: [sow.seed_treatment]
  crops: [wheat]
  text:
    en: Treat each kg of wheat seed with 3 grams of carboxin with thiram 75 WS, or 1 gram of tebuconazole 2 DS, against smut. Wear gloves.
    hi: कंडुआ से बचाव के लिए गेहूं के हर किलो बीज पर 3 ग्राम कार्बोक्सिन और थीरम का मिश्रण 75 डब्ल्यूएस, या 1 ग्राम टेबुकोनाज़ोल 2 डीएस लगाएं। दस्ताने पहनें।
    ta: கரிப்பூட்டை வராமல் இருக்க, ஒரு கிலோ கோதுமை விதைக்கு 3 கிராம் கார்பாக்சின் திரம் கலவை 75 டபிள்யூஎஸ் அல்லது 1 கிராம் டெபுகோனசோல் 2 டிஎஸ் கலக்குங்கள். கையுறை அணியுங்கள்.
  details:
    - en: Never eat treated seed or feed it to animals.
      hi: उपचारित बीज न खुद खाएं न पशुओं को खिलाएं।
      ta: நேர்த்தி செய்த விதையை உண்ணவோ கால்நடைக்குத் தரவோ கூடாது.
  sources: [cibrc_registered_uses, pau_rabi, model_written]

- kinds: [sow.seed_treatment]
  crops: [rice]
  text:
    en: Remove the paddy seed that floats. Wearing gloves, coat each kg with 3 grams of carbendazim with mancozeb 75 WS in a little water, then sprout it under wet sacks.
    hi: धान का जो बीज पानी में तैरे उसे हटा दें। दस्ताने पहनकर हर किलो पर 3 ग्राम कार्बेन्डाज़िम और मैंकोज़ेब का मिश्रण 75 डब्ल्यूएस थोड़े पानी से लगाएं, फिर गीली बोरी में अंकुरित करें।
    ta: மிதக்கும் நெல் விதையை நீக்குங்கள். கையுறை அணிந்து, கிலோவுக்கு 3 கிராம் கார்பெண்டாசிம் மேன்கோசெப் கலவை 75 டபிள்யூஎஸ் சிறிது நீரில் கலந்து பூசி, ஈரச் சாக்கில் முளைகட்டுங்கள்.
  sources: [cibrc_registered_uses, pau_kharif, model_written]

- kinds: [sow.seed_treatment]
  crops: [rice]
  states: [Tamil Nadu, Puducherry]
  text:
    en: Mix 10 grams of Pseudomonas with each kg of paddy seed and soak it overnight in a litre of water. Drain it, let it sprout for 24 hours, and sow.
    hi: धान के हर किलो बीज में 10 ग्राम स्यूडोमोनास मिलाकर एक लीटर पानी में रात भर भिगोएं। पानी निकालकर 24 घंटे अंकुरित होने दें, फिर बोएं।
    ta: ஒரு கிலோ நெல் விதைக்கு 10 கிராம் சூடோமோனாஸ் கலந்து, ஒரு லிட்டர் நீரில் இரவு முழுவதும் ஊறவையுங்கள். நீரை வடித்து, 24 மணி நேரம் முளைகட்டி விதையுங்கள்.
  sources: [tnau_agriculture]

- kinds: [sow.seed_treatment]
  crops: [chickpea, black_gram]
  text:
    en: Wearing gloves, treat each kg of gram seed with 3 grams of carbendazim with mancozeb 75 WS. Dry it in the shade, then add Rhizobium just before sowing.
    hi: दस्ताने पहनकर चने या उड़द के हर किलो बीज पर 3 ग्राम कार्बेन्डाज़िम और मैंकोज़ेब का मिश्रण 75 डब्ल्यूएस लगाएं। छाया में सुखाकर बुवाई से ठीक पहले राइजोबियम लगाएं।
    ta: கையுறை அணிந்து, ஒரு கிலோ உளுந்து அல்லது கொண்டைக்கடலை விதைக்கு 3 கிராம் கார்பெண்டாசிம் மேன்கோசெப் கலவை 75 டபிள்யூஎஸ் கலக்குங்கள். நிழலில் உலர்த்தி, விதைக்கும் முன் ரைசோபியம் கலக்குங்கள்.
  sources: [cibrc_registered_uses, model_written]

- kinds: [sow.seed_treatment]
  crops: [soybean, groundnut]
  text:
    en: Wearing gloves, gently coat each kg of soybean or groundnut seed with 3 grams of carboxin with thiram 75 WS. Add Rhizobium just before sowing.
    hi: दस्ताने पहनकर सोयाबीन या मूंगफली के हर किलो बीज पर हल्के हाथ से 3 ग्राम कार्बोक्सिन और थीरम का मिश्रण 75 डब्ल्यूएस लगाएं। बुवाई से ठीक पहले राइजोबियम लगाएं।
    ta: கையுறை அணிந்து, ஒரு கிலோ நிலக்கடலை அல்லது சோயா விதைக்கு 3 கிராம் கார்பாக்சின் திரம் கலவை 75 டபிள்யூஎஸ் மெதுவாகக் கலக்குங்கள். விதைக்கும் முன் ரைசோபியம் கலக்குங்கள்.
  sources: [cibrc_registered_uses, model_written]

- kinds: [sow.seed_treatment]
  crops: [pigeon_pea]
  text:
    en: Wearing gloves, treat each kg of pigeon pea seed with 4 grams of carboxin with thiram 75 WS. Add Rhizobium just before sowing.
    hi: दस्ताने पहनकर अरहर के हर किलो बीज पर 4 ग्राम कार्बोक्सिन और थीरम का मिश्रण 75 डब्ल्यूएस लगाएं। बुवाई से ठीक पहले राइजोबियम लगाएं।
    ta: கையுறை அணிந்து, ஒரு கிலோ துவரை விதைக்கு 4 கிராம் கார்பாக்சின் திரம் கலவை 75 டபிள்யூஎஸ் கலக்குங்கள். விதைக்கும் முன் ரைசோபியம் கலக்குங்கள்.
  sources: [cibrc_registered_uses, model_written]

- kinds: [sow.seed_treatment]
  crops: [green_gram, lentil, pea, cowpea, guar, moth_bean, horse_gram, kidney_bean, beans]
  text:
    en: Coat each kg of pulse seed with 4 grams of Trichoderma, then with the crop's own Rhizobium. Dry it in the shade and sow the same day.
    hi: दलहन के हर किलो बीज पर 4 ग्राम ट्राइकोडर्मा, फिर उसी फसल का राइजोबियम लगाएं। छाया में सुखाकर उसी दिन बोएं।
    ta: ஒரு கிலோ பயறு விதைக்கு 4 கிராம் டிரைக்கோடெர்மாவும், பிறகு அந்தப் பயிருக்கான ரைசோபியமும் கலக்குங்கள். நிழலில் உலர்த்தி அன்றே விதையுங்கள்.
  sources: [tnau_agriculture, model_written]

- kinds: [sow.seed_treatment]
  crops: [mustard, pearl_millet]
  text:
    en: Wearing gloves, treat each kg of mustard or pearl millet seed with 6 grams of metalaxyl 35 WS. It guards against white rust and downy mildew.
    hi: दस्ताने पहनकर सरसों या बाजरे के हर किलो बीज पर 6 ग्राम मेटालैक्सिल 35 डब्ल्यूएस लगाएं। इससे सफेद रोली और जोगिया रोग से बचाव होता है।
    ta: கையுறை அணிந்து, ஒரு கிலோ கடுகு அல்லது கம்பு விதைக்கு 6 கிராம் மெட்டலாக்சில் 35 டபிள்யூஎஸ் கலக்குங்கள். இது வெண்துரு, அடிச்சாம்பல் நோய்களைத் தடுக்கும்.
  sources: [cibrc_registered_uses, model_written]

- kinds: [sow.seed_treatment]
  crops: [maize, sorghum, barley]
  text:
    en: Wearing gloves, treat each kg of maize, sorghum or barley seed with 3 grams of thiram 75 WS. Packet seed that is already coloured needs no more.
    hi: दस्ताने पहनकर मक्का, ज्वार या जौ के हर किलो बीज पर 3 ग्राम थीरम 75 डब्ल्यूएस लगाएं। पैकेट के रंगे हुए बीज पर दोबारा ज़रूरत नहीं।
    ta: கையுறை அணிந்து, ஒரு கிலோ மக்காச்சோளம், சோளம் அல்லது பார்லி விதைக்கு 3 கிராம் திராம் 75 டபிள்யூஎஸ் கலக்குங்கள். ஏற்கெனவே சாயம் பூசிய பாக்கெட் விதைக்குத் தேவையில்லை.
  sources: [cibrc_registered_uses, model_written]

- kinds: [sow.seed_treatment]
  crops: [cotton]
  text:
    en: Packet cotton seed is already treated. For other seed, wear gloves and use 3.5 grams of carboxin with thiram 75 WS per kg.
    hi: कपास का पैकेट वाला बीज पहले से उपचारित होता है। दूसरे बीज पर दस्ताने पहनकर 3.5 ग्राम कार्बोक्सिन और थीरम का मिश्रण 75 डब्ल्यूएस प्रति किलो लगाएं।
    ta: பாக்கெட் பருத்தி விதை ஏற்கெனவே நேர்த்தி செய்யப்பட்டது. மற்ற விதைக்கு, கையுறை அணிந்து கிலோவுக்கு 3.5 கிராம் கார்பாக்சின் திரம் கலவை 75 டபிள்யூஎஸ் கலக்குங்கள்.
  sources: [cibrc_registered_uses, model_written]

- kinds: [sow.seed_treatment]
  crops: [potato]
  text:
    en: Wearing gloves, coat each 10 kg of seed potatoes with 6 to 7 grams of carbendazim with mancozeb 75 WS. Dry them in the shade, and never eat them.
    hi: दस्ताने पहनकर हर 10 किलो बीज आलू पर 6 से 7 ग्राम कार्बेन्डाज़िम और मैंकोज़ेब का मिश्रण 75 डब्ल्यूएस लगाएं। छाया में सुखाएं, और इन्हें कभी न खाएं।
    ta: கையுறை அணிந்து, 10 கிலோ விதை உருளைக்கு 6 முதல் 7 கிராம் கார்பெண்டாசிம் மேன்கோசெப் கலவை 75 டபிள்யூஎஸ் பூசுங்கள். நிழலில் உலர்த்துங்கள்; இவற்றை உண்ணக் கூடாது.
  sources: [cibrc_registered_uses, model_written]

- kinds: [sow.seed_treatment]
  crops: [onion]
  text:
    en: Wearing gloves, treat each kg of onion seed with 3 grams of carbendazim with mancozeb 75 WS, and sow it on raised beds against damping off.
    hi: दस्ताने पहनकर प्याज़ के हर किलो बीज पर 3 ग्राम कार्बेन्डाज़िम और मैंकोज़ेब का मिश्रण 75 डब्ल्यूएस लगाएं, और गलन से बचने के लिए ऊंची क्यारी में बोएं।
    ta: கையுறை அணிந்து, ஒரு கிலோ வெங்காய விதைக்கு 3 கிராம் கார்பெண்டாசிம் மேன்கோசெப் கலவை 75 டபிள்யூஎஸ் கலந்து, நாற்றழுகல் வராமல் மேட்டுப்பாத்தியில் விதையுங்கள்.
  sources: [cibrc_registered_uses, model_written]

- kinds: [sow.seed_treatment]
  crops: [tomato, brinjal, chilli, capsicum, okra, cucumber, watermelon, muskmelon, pumpkin, bottle_gourd, bitter_gourd, ridge_gourd, snake_gourd, sponge_gourd, ash_gourd, pointed_gourd, round_gourd, cabbage, cauliflower, cumin, coriander, fenugreek, fennel, sesame]
  text:
    en: Coat each kg of seed with 4 grams of Trichoderma or 10 grams of Pseudomonas, and dry it in the shade. Skip this for seed that is already treated.
    hi: हर किलो बीज पर 4 ग्राम ट्राइकोडर्मा या 10 ग्राम स्यूडोमोनास लगाकर छाया में सुखाएं। पहले से उपचारित बीज पर इसकी ज़रूरत नहीं।
    ta: ஒரு கிலோ விதைக்கு 4 கிராம் டிரைக்கோடெர்மா அல்லது 10 கிராம் சூடோமோனாஸ் கலந்து நிழலில் உலர்த்துங்கள். ஏற்கெனவே நேர்த்தி செய்த விதைக்குத் தேவையில்லை.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.seed_treatment]
  crops: [wheat, rice, chickpea, black_gram, soybean, groundnut, pigeon_pea, mustard, pearl_millet, maize, sorghum, barley, cotton, onion]
  attributes: [organic]
  text:
    en: Without chemicals, coat each kg of seed with 4 grams of Trichoderma or 10 grams of Pseudomonas. Dry it in the shade and sow the same day.
    hi: बिना रसायन के उपचार के लिए हर किलो बीज पर 4 ग्राम ट्राइकोडर्मा या 10 ग्राम स्यूडोमोनास लगाएं। छाया में सुखाकर उसी दिन बोएं।
    ta: ரசாயனம் இல்லாமல் நேர்த்தி செய்ய, ஒரு கிலோ விதைக்கு 4 கிராம் டிரைக்கோடெர்மா அல்லது 10 கிராம் சூடோமோனாஸ் கலக்குங்கள். நிழலில் உலர்த்தி அன்றே விதையுங்கள்.
  sources: [tnau_agriculture, model_written]
