# Varieties of pulses, oilseeds, sugarcane and vegetables for a condition or season.
- kinds: [sow.variety]
  crops: [mustard]
  attributes: [late]
  text:
    en: For late sowing of mustard, choose from NRCHB 101, Ashirwad and Rajendra Suflam.
    hi: सरसों की पछेती बुवाई के लिए एनआरसीएचबी 101, आशीर्वाद और राजेंद्र सुफलाम अच्छी किस्में हैं।
    ta: கடுகில் தாமத விதைப்புக்கு என்ஆர்சிஎச்பி 101, ஆசிர்வாத், ராஜேந்திரா சுஃப்லாம் ஏற்ற ரகங்கள்.
  sources: [icar_rabi]

- kinds: [sow.variety]
  crops: [mustard]
  attributes: [early, short_duration]
  text:
    en: For early sowing of mustard, choose from Pusa Mustard 25, Pusa Mustard 28 and Pusa Agrani.
    hi: सरसों की अगेती बुवाई के लिए पूसा सरसों 25, पूसा सरसों 28 और पूसा अग्रणी अच्छी किस्में हैं।
    ta: கடுகில் முன்பருவ விதைப்புக்கு பூசா கடுகு 25, பூசா கடுகு 28, பூசா அக்ரணி ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [mustard]
  attributes: [rainfed]
  text:
    en: For mustard with little or no irrigation, choose from RH 725, RH 406 and RB 50.
    hi: कम पानी में सरसों के लिए आरएच 725, आरएच 406 और आरबी 50 अच्छी किस्में हैं।
    ta: கடுகில் குறைந்த நீருக்கு ஆர்எச் 725, ஆர்எச் 406, ஆர்பி 50 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [mustard]
  attributes: [saline]
  text:
    en: For mustard on salty or alkaline soil, choose from CS 58, CS 60 and CS 56.
    hi: ऊसर या खारी ज़मीन में सरसों के लिए सीएस 58, सीएस 60 और सीएस 56 अच्छी किस्में हैं।
    ta: கடுகில் களர், உவர் நிலத்துக்கு சிஎஸ் 58, சிஎஸ் 60, சிஎஸ் 56 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [chickpea]
  attributes: [late]
  text:
    en: For late sowing of chickpea, choose from Pusa 372, KPG 59 and JG 14.
    hi: चने की पछेती बुवाई के लिए पूसा 372, केपीजी 59 और जेजी 14 अच्छी किस्में हैं।
    ta: கொண்டைக்கடலையில் தாமத விதைப்புக்கு பூசா 372, கேபிஜி 59, ஜேஜி 14 ஏற்ற ரகங்கள்.
  sources: [icar_rabi, model_written]

- kinds: [sow.variety]
  crops: [chickpea]
  attributes: [kabuli]
  text:
    en: Good kabuli varieties of chickpea are Pusa 1003, JGK 1 and KAK 2.
    hi: काबुली चने की अच्छी किस्में पूसा 1003, जेजीके 1 और केएके 2 हैं।
    ta: கொண்டைக்கடலையில் பூசா 1003, ஜேஜிகே 1, கேஏகே 2 நல்ல காபூலி ரகங்கள்.
  sources: [icar_rabi]

- kinds: [sow.variety]
  crops: [chickpea]
  attributes: [resistant]
  text:
    en: Varieties of chickpea that resist wilt are JG 11, JAKI 9218 and GNG 1581.
    hi: चने की उकठा रोधी किस्में जेजी 11, जेएकेआई 9218 और जीएनजी 1581 हैं।
    ta: கொண்டைக்கடலையில் ஜேஜி 11, ஜேஏகேஐ 9218, ஜிஎன்ஜி 1581 ஆகியவை வாடல் நோயைத் தாங்கும் ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [green_gram]
  attributes: [summer]
  text:
    en: For a summer crop of green gram, choose from SML 1827, SML 668, MH 421 and Virat.
    hi: गर्मी में मूंग के लिए एसएमएल 1827, एसएमएल 668, एमएच 421 और विराट अच्छी किस्में हैं।
    ta: பாசிப்பயறில் கோடைப் பருவத்துக்கு எஸ்எம்எல் 1827, எஸ்எம்எல் 668, எம்எச் 421, விராட் ஏற்ற ரகங்கள்.
  sources: [pau_rabi, model_written]

- kinds: [sow.variety]
  crops: [green_gram]
  attributes: [resistant]
  text:
    en: Varieties of green gram that resist yellow mosaic are MH 1142, Virat and Shikha.
    hi: मूंग की पीला मोज़ेक रोधी किस्में एमएच 1142, विराट और शिखा हैं।
    ta: பாசிப்பயறில் எம்எச் 1142, விராட், ஷிகா ஆகியவை மஞ்சள் தேமல் நோயைத் தாங்கும் ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [green_gram]
  attributes: [kharif]
  text:
    en: For a kharif crop of green gram, choose from MH 1142, MH 421 and Shikha.
    hi: खरीफ में मूंग के लिए एमएच 1142, एमएच 421 और शिखा अच्छी किस्में हैं।
    ta: பாசிப்பயறில் காரிஃப் பருவத்துக்கு எம்எச் 1142, எம்எச் 421, ஷிகா ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [black_gram]
  attributes: [summer]
  text:
    en: For a summer crop of black gram, choose from Mash 1137, Mash 1008 and Pant U 31.
    hi: गर्मी में उड़द के लिए माश 1137, माश 1008 और पंत यू 31 अच्छी किस्में हैं।
    ta: உளுந்தில் கோடைப் பருவத்துக்கு மாஷ் 1137, மாஷ் 1008, பந்த் யு 31 ஏற்ற ரகங்கள்.
  sources: [pau_rabi, model_written]

- kinds: [sow.variety]
  crops: [black_gram]
  attributes: [summer]
  states: [Tamil Nadu, Puducherry]
  text:
    en: For a summer crop of black gram, choose from ADT 5, VBN 8 and VBN 6.
    hi: गर्मी में उड़द के लिए एडीटी 5, वंबन 8 और वंबन 6 अच्छी किस्में हैं।
    ta: உளுந்தில் கோடைப் பருவத்துக்கு ஏடிடி 5, வம்பன் 8, வம்பன் 6 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [black_gram]
  attributes: [resistant]
  text:
    en: Varieties of black gram that resist yellow mosaic are Pant U 31, IPU 2-43 and VBN 8.
    hi: उड़द की पीला मोज़ेक रोधी किस्में पंत यू 31, आईपीयू 2-43 और वंबन 8 हैं।
    ta: உளுந்தில் பந்த் யு 31, ஐபியு 2-43, வம்பன் 8 ஆகியவை மஞ்சள் தேமல் நோயைத் தாங்கும் ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [pigeon_pea]
  attributes: [short_duration, early]
  text:
    en: Early-maturing varieties of pigeon pea are UPAS 120, Pusa 992 and PAU 881.
    hi: अरहर की जल्दी तैयार होने वाली किस्में यूपीएएस 120, पूसा 992 और पीएयू 881 हैं।
    ta: துவரையில் யுபிஏஎஸ் 120, பூசா 992, பிஏயு 881 குறுகிய கால ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [pigeon_pea]
  attributes: [resistant]
  text:
    en: Varieties of pigeon pea that resist wilt are ICPL 87119, BSMR 736 and BDN 716.
    hi: अरहर की उकठा रोधी किस्में आईसीपीएल 87119, बीएसएमआर 736 और बीडीएन 716 हैं।
    ta: துவரையில் ஐசிபிஎல் 87119, பிஎஸ்எம்ஆர் 736, பிடிஎன் 716 ஆகியவை வாடல் நோயைத் தாங்கும் ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [soybean]
  attributes: [short_duration, early]
  text:
    en: Early-maturing varieties of soybean are JS 20-34, JS 95-60 and NRC 150.
    hi: सोयाबीन की जल्दी तैयार होने वाली किस्में जेएस 20-34, जेएस 95-60 और एनआरसी 150 हैं।
    ta: சோயாவில் ஜேஎஸ் 20-34, ஜேஎஸ் 95-60, என்ஆர்சி 150 குறுகிய கால ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [groundnut]
  attributes: [summer]
  text:
    en: For a summer crop of groundnut, choose from TG 37 A, TAG 24 and GJG 31.
    hi: गर्मी में मूंगफली के लिए टीजी 37 ए, टीएजी 24 और जीजेजी 31 अच्छी किस्में हैं।
    ta: நிலக்கடலையில் கோடைப் பருவத்துக்கு டிஜி 37 ஏ, டிஏஜி 24, ஜிஜேஜி 31 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [sesame]
  attributes: [summer]
  text:
    en: For a summer crop of sesame, choose from GT 3, GT 5 and TKG 22.
    hi: गर्मी में तिल के लिए जीटी 3, जीटी 5 और टीकेजी 22 अच्छी किस्में हैं।
    ta: எள்ளில் கோடைப் பருவத்துக்கு ஜிடி 3, ஜிடி 5, டிகேஜி 22 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [sugarcane]
  attributes: [early, short_duration]
  text:
    en: Early-maturing varieties of sugarcane are Co 0118, Co 15023, CoLk 14201 and CoS 13235. These are for north India.
    hi: गन्ने की जल्दी तैयार होने वाली किस्में को 0118, को 15023, कोलख 14201 और कोशा 13235 हैं। ये उत्तर भारत के लिए हैं।
    ta: கரும்பில் கோ 0118, கோ 15023, கோஎல்கே 14201, கோஎஸ் 13235 குறுகிய கால ரகங்கள். இவை வட இந்தியாவுக்கானவை.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [pea]
  attributes: [early, short_duration]
  text:
    en: For early sowing of pea, choose from Arkel, Kashi Nandini and Kashi Uday.
    hi: मटर की अगेती बुवाई के लिए अर्केल, काशी नंदिनी और काशी उदय अच्छी किस्में हैं।
    ta: பட்டாணியில் முன்பருவ விதைப்புக்கு அர்கெல், காசி நந்தினி, காசி உதய் ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [potato]
  attributes: [early, short_duration]
  text:
    en: Early-maturing varieties of potato are Kufri Pukhraj, Kufri Ashoka and Kufri Surya.
    hi: आलू की जल्दी तैयार होने वाली किस्में कुफरी पुखराज, कुफरी अशोका और कुफरी सूर्या हैं।
    ta: உருளைக்கிழங்கில் குஃப்ரி புக்ராஜ், குஃப்ரி அசோகா, குஃப்ரி சூர்யா குறுகிய கால ரகங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.variety]
  crops: [potato]
  attributes: [late]
  text:
    en: Late-maturing varieties of potato are Kufri Badshah and Kufri Sindhuri.
    hi: आलू की देर से तैयार होने वाली किस्में कुफरी बादशाह और कुफरी सिंदूरी हैं।
    ta: உருளைக்கிழங்கில் குஃப்ரி பாத்ஷா, குஃப்ரி சிந்தூரி நீண்ட கால ரகங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.variety]
  crops: [onion]
  attributes: [kharif]
  text:
    en: For a kharif crop of onion, choose from Agrifound Dark Red, Bhima Super and N 53.
    hi: खरीफ में प्याज़ के लिए एग्रीफाउंड डार्क रेड, भीमा सुपर और एन 53 अच्छी किस्में हैं।
    ta: வெங்காயத்தில் காரிஃப் பருவத்துக்கு அக்ரிஃபவுண்ட் டார்க் ரெட், பீமா சூப்பர், என் 53 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [onion]
  attributes: [rabi, summer]
  text:
    en: For a rabi crop of onion, choose from Agrifound Light Red, Bhima Shakti and NHRDF Red 3.
    hi: रबी में प्याज़ के लिए एग्रीफाउंड लाइट रेड, भीमा शक्ति और एनएचआरडीएफ रेड 3 अच्छी किस्में हैं।
    ta: வெங்காயத்தில் ரபி பருவத்துக்கு அக்ரிஃபவுண்ட் லைட் ரெட், பீமா சக்தி, என்எச்ஆர்டிஎஃப் ரெட் 3 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [cauliflower]
  attributes: [early, kharif, summer]
  text:
    en: For early sowing of cauliflower, choose from Pusa Meghna, Kashi Kunwari and Pusa Deepali. Transplant them in June or July.
    hi: फूलगोभी की अगेती बुवाई के लिए पूसा मेघना, काशी कुंवारी और पूसा दीपाली अच्छी किस्में हैं। इनकी रोपाई जून या जुलाई में करें।
    ta: காலிஃபிளவரில் முன்பருவ விதைப்புக்கு பூசா மேக்னா, காசி குன்வாரி, பூசா தீபாலி ஏற்ற ரகங்கள். இவற்றை ஜூன் அல்லது ஜூலையில் நடுங்கள்.
  sources: [pau_vegetables, model_written]

- kinds: [sow.variety]
  crops: [cauliflower]
  attributes: [late]
  text:
    en: For late sowing of cauliflower, choose from Pusa Snowball 1 and Pusa Snowball K 1. Transplant them from October to early November.
    hi: फूलगोभी की पछेती बुवाई के लिए पूसा स्नोबॉल 1 और पूसा स्नोबॉल के 1 अच्छी किस्में हैं। इनकी रोपाई अक्टूबर से नवंबर की शुरुआत तक करें।
    ta: காலிஃபிளவரில் தாமத விதைப்புக்கு பூசா ஸ்னோபால் 1, பூசா ஸ்னோபால் கே 1 ஏற்ற ரகங்கள். இவற்றை அக்டோபர் முதல் நவம்பர் தொடக்கம் வரை நடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.variety]
  crops: [tomato]
  attributes: [hybrid]
  text:
    en: Good hybrids of tomato are Arka Rakshak, Arka Samrat and Arka Abhed. Buy fresh seed every season.
    hi: टमाटर की अच्छी संकर किस्में अर्का रक्षक, अर्का सम्राट और अर्का अभेद हैं। बीज हर बार नया खरीदें।
    ta: தக்காளியில் அர்கா ரக்ஷக், அர்கா சாம்ராட், அர்கா அபேத் நல்ல வீரிய ஒட்டு ரகங்கள். ஒவ்வொரு பருவமும் புதிய விதை வாங்குங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [tomato]
  attributes: [resistant]
  text:
    en: Varieties of tomato that resist leaf curl and bacterial wilt are Arka Rakshak, Arka Samrat and Arka Abhed.
    hi: टमाटर की पत्ती मरोड़ और जीवाणु उकठा रोधी किस्में अर्का रक्षक, अर्का सम्राट और अर्का अभेद हैं।
    ta: தக்காளியில் அர்கா ரக்ஷக், அர்கா சாம்ராட், அர்கா அபேத் ஆகியவை இலைச்சுருள், பாக்டீரியா வாடல் நோய்களைத் தாங்கும் ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [chilli]
  attributes: [hybrid]
  text:
    en: Good hybrids of chilli are Arka Meghana, Arka Harita and CH 27. Buy fresh seed every season.
    hi: मिर्च की अच्छी संकर किस्में अर्का मेघना, अर्का हरिता और सीएच 27 हैं। बीज हर बार नया खरीदें।
    ta: மிளகாயில் அர்கா மேகனா, அர்கா ஹரிதா, சிஎச் 27 நல்ல வீரிய ஒட்டு ரகங்கள். ஒவ்வொரு பருவமும் புதிய விதை வாங்குங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [brinjal]
  attributes: [hybrid]
  text:
    en: Good hybrids of brinjal are Arka Anand, Kashi Sandesh and Pusa Hybrid 5. Buy fresh seed every season.
    hi: बैंगन की अच्छी संकर किस्में अर्का आनंद, काशी संदेश और पूसा हाइब्रिड 5 हैं। बीज हर बार नया खरीदें।
    ta: கத்தரியில் அர்கா ஆனந்த், காசி சந்தேஷ், பூசா ஹைப்ரிட் 5 நல்ல வீரிய ஒட்டு ரகங்கள். ஒவ்வொரு பருவமும் புதிய விதை வாங்குங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [brinjal]
  attributes: [resistant]
  text:
    en: Varieties of brinjal that resist wilt are Arka Anand, Arka Nidhi and Arka Keshav.
    hi: बैंगन की उकठा रोधी किस्में अर्का आनंद, अर्का निधि और अर्का केशव हैं।
    ta: கத்தரியில் அர்கா ஆனந்த், அர்கா நிதி, அர்கா கேசவ் ஆகியவை வாடல் நோயைத் தாங்கும் ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [okra]
  attributes: [hybrid]
  text:
    en: Good hybrids of okra are CO 4 and Arka Nikita. Buy fresh seed every season.
    hi: भिंडी की अच्छी संकर किस्में को 4 और अर्का निकिता हैं। बीज हर बार नया खरीदें।
    ta: வெண்டையில் கோ 4, அர்கா நிகிதா நல்ல வீரிய ஒட்டு ரகங்கள். ஒவ்வொரு பருவமும் புதிய விதை வாங்குங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.variety]
  crops: [okra]
  attributes: [resistant]
  text:
    en: Varieties of okra that resist yellow mosaic are Kashi Chaman, Pusa Bhindi 5 and CO 4.
    hi: भिंडी की पीला मोज़ेक रोधी किस्में काशी चमन, पूसा भिंडी 5 और को 4 हैं।
    ta: வெண்டையில் காசி சமன், பூசா பிண்டி 5, கோ 4 ஆகியவை மஞ்சள் தேமல் நோயைத் தாங்கும் ரகங்கள்.
  sources: [model_written]
