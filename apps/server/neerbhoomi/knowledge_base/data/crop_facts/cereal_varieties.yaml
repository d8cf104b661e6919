# Varieties for a condition or season. The crop guides list those for timely, irrigated sowing.
- kinds: [sow.variety, sow.time]
  crops: [wheat]
  attributes: [late]
  text:
    en: For late sowing of wheat, choose from PBW 752, DBW 173, HD 3059 and WH 1124. Sow by 25 December, with 50 kg of seed an acre.
    hi: गेहूं की पछेती बुवाई के लिए पीबीडब्ल्यू 752, डीबीडब्ल्यू 173, एचडी 3059 और डब्ल्यूएच 1124 अच्छी किस्में हैं। 25 दिसंबर तक, 50 किलो बीज प्रति एकड़ बोएं।
    ta: கோதுமையில் தாமத விதைப்புக்கு பிபிடபிள்யூ 752, டிபிடபிள்யூ 173, எச்டி 3059, டபிள்யூஎச் 1124 ஏற்ற ரகங்கள். டிசம்பர் 25-க்குள், ஏக்கருக்கு 50 கிலோ விதையை விதையுங்கள்.
  details:
    - en: Up to mid-January, sow PBW 757, HD 3298 or HD 3271, and expect a lower yield.
      hi: जनवरी के बीच तक पीबीडब्ल्यू 757, एचडी 3298 या एचडी 3271 बो सकते हैं, पर पैदावार कम होगी।
      ta: ஜனவரி நடுப்பகுதி வரை பிபிடபிள்யூ 757, எச்டி 3298 அல்லது எச்டி 3271 விதைக்கலாம்; மகசூல் குறையும்.
  sources: [icar_rabi, model_written]

- kinds: [sow.variety, sow.time]
  crops: [wheat]
  attributes: [late]
  states: [Uttar Pradesh, Bihar, Jharkhand, West Bengal]
  text:
    en: For late sowing of wheat, choose from DBW 107, HD 3118, HI 1563 and HD 2985. Sow by 25 December, with 50 kg of seed an acre.
    hi: गेहूं की पछेती बुवाई के लिए डीबीडब्ल्यू 107, एचडी 3118, एचआई 1563 और एचडी 2985 अच्छी किस्में हैं। 25 दिसंबर तक, 50 किलो बीज प्रति एकड़ बोएं।
    ta: கோதுமையில் தாமத விதைப்புக்கு டிபிடபிள்யூ 107, எச்டி 3118, எச்ஐ 1563, எச்டி 2985 ஏற்ற ரகங்கள். டிசம்பர் 25-க்குள், ஏக்கருக்கு 50 கிலோ விதையை விதையுங்கள்.
  sources: [icar_rabi, model_written]

- kinds: [sow.variety, sow.time]
  crops: [wheat]
  attributes: [late]
  states: [Madhya Pradesh, Chhattisgarh]
  text:
    en: For late sowing of wheat, choose from JW 3336, HD 2932, HD 2864 and Lok 1. Sow by 25 December, with 50 kg of seed an acre.
    hi: गेहूं की पछेती बुवाई के लिए जेडब्ल्यू 3336, एचडी 2932, एचडी 2864 और लोक 1 अच्छी किस्में हैं। 25 दिसंबर तक, 50 किलो बीज प्रति एकड़ बोएं।
    ta: கோதுமையில் தாமத விதைப்புக்கு ஜேடபிள்யூ 3336, எச்டி 2932, எச்டி 2864, லோக் 1 ஏற்ற ரகங்கள். டிசம்பர் 25-க்குள், ஏக்கருக்கு 50 கிலோ விதையை விதையுங்கள்.
  sources: [icar_rabi, model_written]

- kinds: [sow.variety]
  crops: [wheat]
  attributes: [early]
  text:
    en: For early sowing of wheat, choose from DBW 303, DBW 187 and WH 1270.
    hi: गेहूं की अगेती बुवाई के लिए डीबीडब्ल्यू 303, डीबीडब्ल्यू 187 और डब्ल्यूएच 1270 अच्छी किस्में हैं।
    ta: கோதுமையில் முன்பருவ விதைப்புக்கு டிபிடபிள்யூ 303, டிபிடபிள்யூ 187, டபிள்யூஎச் 1270 ஏற்ற ரகங்கள்.
  sources: [pau_rabi, model_written]

- kinds: [sow.variety]
  crops: [wheat]
  attributes: [short_duration]
  text:
    en: Early-maturing varieties of wheat are PBW 757, PBW 752 and PBW 771. They are for late sowing and take 114 to 133 days.
    hi: गेहूं की जल्दी तैयार होने वाली किस्में पीबीडब्ल्यू 757, पीबीडब्ल्यू 752 और पीबीडब्ल्यू 771 हैं। ये पछेती बुवाई के लिए हैं और 114 से 133 दिन लेती हैं।
    ta: கோதுமையில் பிபிடபிள்யூ 757, பிபிடபிள்யூ 752, பிபிடபிள்யூ 771 குறுகிய கால ரகங்கள். இவை தாமத விதைப்புக்கானவை; 114 முதல் 133 நாளில் முற்றும்.
  sources: [pau_rabi]

- kinds: [sow.variety]
  crops: [wheat]
  attributes: [rainfed]
  text:
    en: For wheat with little or no irrigation, choose from PBW 660, WH 1080, HD 3237 and HI 1620.
    hi: कम पानी में गेहूं के लिए पीबीडब्ल्यू 660, डब्ल्यूएच 1080, एचडी 3237 और एचआई 1620 अच्छी किस्में हैं।
    ta: கோதுமையில் குறைந்த நீருக்கு பிபிடபிள்யூ 660, டபிள்யூஎச் 1080, எச்டி 3237, எச்ஐ 1620 ஏற்ற ரகங்கள்.
  sources: [icar_rabi]

- kinds: [sow.variety]
  crops: [wheat]
  attributes: [rainfed]
  states: [Uttar Pradesh, Bihar, Jharkhand, West Bengal]
  text:
    en: For wheat with little or no irrigation, choose from K 1317, HD 3171 and HI 1612.
    hi: कम पानी में गेहूं के लिए के 1317, एचडी 3171 और एचआई 1612 अच्छी किस्में हैं।
    ta: கோதுமையில் குறைந்த நீருக்கு கே 1317, எச்டி 3171, எச்ஐ 1612 ஏற்ற ரகங்கள்.
  sources: [icar_rabi]

- kinds: [sow.variety]
  crops: [wheat]
  attributes: [rainfed]
  states: [Madhya Pradesh, Chhattisgarh]
  text:
    en: For wheat with little or no irrigation, choose from JW 3288, JW 3211, JW 3020 and HI 1531.
    hi: कम पानी में गेहूं के लिए जेडब्ल्यू 3288, जेडब्ल्यू 3211, जेडब्ल्यू 3020 और एचआई 1531 अच्छी किस्में हैं।
    ta: கோதுமையில் குறைந்த நீருக்கு ஜேடபிள்யூ 3288, ஜேடபிள்யூ 3211, ஜேடபிள்யூ 3020, எச்ஐ 1531 ஏற்ற ரகங்கள்.
  sources: [icar_rabi]

- kinds: [sow.variety]
  crops: [wheat]
  attributes: [saline]
  text:
    en: For wheat on salty or alkaline soil, choose from KRL 210, KRL 213 and KRL 19.
    hi: ऊसर या खारी ज़मीन में गेहूं के लिए केआरएल 210, केआरएल 213 और केआरएल 19 अच्छी किस्में हैं।
    ta: கோதுமையில் களர், உவர் நிலத்துக்கு கேஆர்எல் 210, கேஆர்எல் 213, கேஆர்எல் 19 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [barley]
  attributes: [saline]
  text:
    en: For barley on salty or alkaline soil, choose from RD 2794 and RD 2907.
    hi: ऊसर या खारी ज़मीन में जौ के लिए आरडी 2794 और आरडी 2907 अच्छी किस्में हैं।
    ta: பார்லியில் களர், உவர் நிலத்துக்கு ஆர்டி 2794, ஆர்டி 2907 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [basmati]
  text:
    en: Good basmati varieties of paddy are Pusa 1121, Pusa 1509, Pusa 1718 and Pusa 1847. The last two resist bacterial blight.
    hi: बासमती धान की अच्छी किस्में पूसा 1121, पूसा 1509, पूसा 1718 और पूसा 1847 हैं। आखिरी दो में जीवाणु झुलसा नहीं लगता।
    ta: நெல்லில் பூசா 1121, பூசா 1509, பூசா 1718, பூசா 1847 நல்ல பாஸ்மதி ரகங்கள். கடைசி இரண்டும் பாக்டீரியா இலைக்கருகலைத் தாங்கும்.
  sources: [pau_kharif]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [short_duration, early, late]
  text:
    en: Early-maturing varieties of paddy are PR 126, Pusa Basmati 1509 and Pusa Basmati 1847. They take 93 to 99 days from transplanting, which also suits late planting.
    hi: धान की जल्दी तैयार होने वाली किस्में पीआर 126, पूसा बासमती 1509 और पूसा बासमती 1847 हैं। ये रोपाई के बाद 93 से 99 दिन लेती हैं, इसलिए देर की रोपाई में भी ठीक हैं।
    ta: நெல்லில் பிஆர் 126, பூசா பாஸ்மதி 1509, பூசா பாஸ்மதி 1847 குறுகிய கால ரகங்கள். நட்ட 93 முதல் 99 நாளில் முற்றுவதால் தாமத நடவுக்கும் ஏற்றவை.
  sources: [pau_kharif]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [short_duration, early]
  states: [Tamil Nadu, Puducherry]
  text:
    en: Early-maturing varieties of paddy are CO 51, ADT 53, ADT 43 and ADT 37. They take 105 to 115 days from sowing.
    hi: धान की जल्दी तैयार होने वाली किस्में को 51, एडीटी 53, एडीटी 43 और एडीटी 37 हैं। ये बुवाई से 105 से 115 दिन लेती हैं।
    ta: நெல்லில் கோ 51, ஏடிடி 53, ஏடிடி 43, ஏடிடி 37 குறுகிய கால ரகங்கள். இவற்றின் வயது 105 முதல் 115 நாள்.
  sources: [tnau_agriculture]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [kuruvai, navarai]
  text:
    en: For paddy in the kuruvai, sornavari or navarai season, choose from ADT 53, CO 51, ADT 45, ADT 37 and ASD 16.
    hi: कुरुवई, सोर्णवारी या नवरई मौसम के धान के लिए एडीटी 53, को 51, एडीटी 45, एडीटी 37 और एएसडी 16 अच्छी किस्में हैं।
    ta: நெல்லில் குறுவை, சொர்ணவாரி, நவரைப் பட்டங்களுக்கு ஏடிடி 53, கோ 51, ஏடிடி 45, ஏடிடி 37, ஏஎஸ்டி 16 ஏற்ற ரகங்கள்.
  sources: [tnau_agriculture]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [samba]
  text:
    en: For samba paddy sown in August, choose from CR 1009 Sub 1, ADT 51, CO 52 and TKM 13.
    hi: अगस्त में बोए जाने वाले सांबा धान के लिए सीआर 1009 सब 1, एडीटी 51, को 52 और टीकेएम 13 अच्छी किस्में हैं।
    ta: நெல்லில் ஆகஸ்டில் விதைக்கும் சம்பாவுக்கு சிஆர் 1009 சப் 1, ஏடிடி 51, கோ 52, டிகேஎம் 13 ஏற்ற ரகங்கள்.
  sources: [tnau_agriculture]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [thaladi]
  text:
    en: For thaladi or late samba paddy, choose from ADT 39, ADT 46, CO 52 and TKM 13.
    hi: थालाडी या पछेती सांबा धान के लिए एडीटी 39, एडीटी 46, को 52 और टीकेएम 13 अच्छी किस्में हैं।
    ta: நெல்லில் தாளடி, பின் சம்பாவுக்கு ஏடிடி 39, ஏடிடி 46, கோ 52, டிகேஎம் 13 ஏற்ற ரகங்கள்.
  sources: [tnau_agriculture]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [boro, summer, rabi]
  text:
    en: For boro or summer paddy, choose from MTU 1010, Shatabdi, Naveen and Joymati.
    hi: बोरो या गरमा धान के लिए एमटीयू 1010, शताब्दी, नवीन और जॉयमती अच्छी किस्में हैं।
    ta: நெல்லில் போரோ அல்லது கோடைப் பருவத்துக்கு எம்டியு 1010, சதாப்தி, நவீன், ஜாய்மதி ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [saline]
  text:
    en: For paddy on salty or alkaline soil, choose from CSR 36, CSR 43 and Basmati CSR 30.
    hi: ऊसर या खारी ज़मीन में धान के लिए सीएसआर 36, सीएसआर 43 और बासमती सीएसआर 30 अच्छी किस्में हैं।
    ta: நெல்லில் களர், உவர் நிலத்துக்கு சிஎஸ்ஆர் 36, சிஎஸ்ஆர் 43, பாஸ்மதி சிஎஸ்ஆர் 30 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [saline]
  states: [Tamil Nadu, Puducherry]
  text:
    en: For paddy on salty or alkaline soil, choose from TRY 1, TRY 2, TRY 3 and CO 43.
    hi: ऊसर या खारी ज़मीन में धान के लिए टीआरवाई 1, टीआरवाई 2, टीआरवाई 3 और को 43 अच्छी किस्में हैं।
    ta: நெல்லில் களர், உவர் நிலத்துக்கு திருச்சி 1, திருச்சி 2, திருச்சி 3, கோ 43 ஏற்ற ரகங்கள்.
  sources: [tnau_agriculture]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [rainfed]
  text:
    en: For paddy with little or no irrigation, choose from Sahbhagi Dhan, DRR Dhan 42 and DRR Dhan 44.
    hi: कम पानी में धान के लिए सहभागी धान, डीआरआर धान 42 और डीआरआर धान 44 अच्छी किस्में हैं।
    ta: நெல்லில் குறைந்த நீருக்கு சஹபாகி தான், டிஆர்ஆர் தான் 42, டிஆர்ஆர் தான் 44 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [rainfed, direct_seeded]
  states: [Tamil Nadu, Puducherry]
  text:
    en: For paddy with little or no irrigation, choose from Anna 4, ADT 36, ADT 39 and TKM 9.
    hi: कम पानी में धान के लिए अन्ना 4, एडीटी 36, एडीटी 39 और टीकेएम 9 अच्छी किस्में हैं।
    ta: நெல்லில் குறைந்த நீருக்கு அண்ணா 4, ஏடிடி 36, ஏடிடி 39, டிகேஎம் 9 ஏற்ற ரகங்கள்.
  sources: [tnau_agriculture]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [direct_seeded]
  text:
    en: For direct seeding of paddy, choose from PR 126, Pusa Basmati 1509 and Sahbhagi Dhan.
    hi: धान की सीधी बुवाई के लिए पीआर 126, पूसा बासमती 1509 और सहभागी धान अच्छी किस्में हैं।
    ta: நெல்லில் நேரடி விதைப்புக்கு பிஆர் 126, பூசா பாஸ்மதி 1509, சஹபாகி தான் ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [flood_prone]
  text:
    en: For paddy on land that floods, choose from Swarna Sub 1, Ranjit Sub 1 and CR 1009 Sub 1. They survive about two weeks under water.
    hi: डूब वाले खेत में धान के लिए स्वर्णा सब 1, रंजीत सब 1 और सीआर 1009 सब 1 अच्छी किस्में हैं। ये करीब दो हफ्ते पानी में डूबकर भी बच जाती हैं।
    ta: நெல்லில் வெள்ளம் தேங்கும் நிலத்துக்கு ஸ்வர்ணா சப் 1, ரஞ்சித் சப் 1, சிஆர் 1009 சப் 1 ஏற்ற ரகங்கள். இவை சுமார் இரண்டு வாரம் நீரில் மூழ்கினாலும் தாங்கும்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [rice]
  attributes: [hybrid]
  text:
    en: Good hybrids of paddy are Arize 6444, KRH 4 and CORH 3. Buy fresh seed every season.
    hi: धान की अच्छी संकर किस्में अराइज़ 6444, केआरएच 4 और सीओआरएच 3 हैं। बीज हर बार नया खरीदें।
    ta: நெல்லில் அரைஸ் 6444, கேஆர்எச் 4, சிஓஆர்எச் 3 நல்ல வீரிய ஒட்டு ரகங்கள். ஒவ்வொரு பருவமும் புதிய விதை வாங்குங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [maize]
  attributes: [hybrid]
  text:
    en: Good hybrids of maize are DHM 117, HQPM 1 and DKC 9144. Buy fresh seed every season.
    hi: मक्का की अच्छी संकर किस्में डीएचएम 117, एचक्यूपीएम 1 और डीकेसी 9144 हैं। बीज हर बार नया खरीदें।
    ta: மக்காச்சோளத்தில் டிஎச்எம் 117, எச்க்யூபிஎம் 1, டிகேசி 9144 நல்ல வீரிய ஒட்டு ரகங்கள். ஒவ்வொரு பருவமும் புதிய விதை வாங்குங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [maize]
  attributes: [hybrid]
  states: [Tamil Nadu, Puducherry]
  text:
    en: Good hybrids of maize are CO 6 and COHM 8. Buy fresh seed every season.
    hi: मक्का की अच्छी संकर किस्में को 6 और सीओएचएम 8 हैं। बीज हर बार नया खरीदें।
    ta: மக்காச்சோளத்தில் கோ 6, சிஓஎச்எம் 8 நல்ல வீரிய ஒட்டு ரகங்கள். ஒவ்வொரு பருவமும் புதிய விதை வாங்குங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [maize]
  attributes: [summer]
  text:
    en: For a summer crop of maize, choose from PMH 10, DKC 9108 and P 1844.
    hi: गर्मी में मक्का के लिए पीएमएच 10, डीकेसी 9108 और पी 1844 अच्छी किस्में हैं।
    ta: மக்காச்சோளத்தில் கோடைப் பருவத்துக்கு பிஎம்எச் 10, டிகேசி 9108, பி 1844 ஏற்ற ரகங்கள்.
  sources: [pau_rabi]

- kinds: [sow.variety]
  crops: [maize]
  attributes: [fodder]
  text:
    en: For green fodder, good varieties of maize are African Tall, J 1006 and J 1007.
    hi: हरे चारे के लिए मक्का की अच्छी किस्में अफ्रीकन टॉल, जे 1006 और जे 1007 हैं।
    ta: மக்காச்சோளத்தில் பசுந்தீவனத்துக்கு ஆப்பிரிக்கன் டால், ஜே 1006, ஜே 1007 ஏற்ற ரகங்கள்.
  sources: [pau_kharif, model_written]

- kinds: [sow.variety]
  crops: [pearl_millet]
  attributes: [hybrid]
  text:
    en: Good hybrids of pearl millet are HHB 299, RHB 177 and MPMH 17. Buy fresh seed every season.
    hi: बाजरे की अच्छी संकर किस्में एचएचबी 299, आरएचबी 177 और एमपीएमएच 17 हैं। बीज हर बार नया खरीदें।
    ta: கம்பில் எச்எச்பி 299, ஆர்எச்பி 177, எம்பிஎம்எச் 17 நல்ல வீரிய ஒட்டு ரகங்கள். ஒவ்வொரு பருவமும் புதிய விதை வாங்குங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [pearl_millet]
  attributes: [summer]
  text:
    en: For a summer crop of pearl millet, choose from GHB 558, GHB 538 and GHB 732.
    hi: गर्मी में बाजरे के लिए जीएचबी 558, जीएचबी 538 और जीएचबी 732 अच्छी किस्में हैं।
    ta: கம்பில் கோடைப் பருவத்துக்கு ஜிஎச்பி 558, ஜிஎச்பி 538, ஜிஎச்பி 732 ஏற்ற ரகங்கள்.
  sources: [model_written]

- kinds: [sow.variety]
  crops: [pearl_millet]
  attributes: [fodder]
  text:
    en: For green fodder, good varieties of pearl millet are Giant Bajra, PCB 165 and FBC 16.
    hi: हरे चारे के लिए बाजरे की अच्छी किस्में जायंट बाजरा, पीसीबी 165 और एफबीसी 16 हैं।
    ta: கம்பில் பசுந்தீவனத்துக்கு ஜெயன்ட் பாஜ்ரா, பிசிபி 165, எஃப்பிசி 16 ஏற்ற ரகங்கள்.
  sources: [pau_kharif, model_written]

- kinds: [sow.variety]
  crops: [sorghum]
  attributes: [fodder]
  text:
    en: For green fodder, good varieties of sorghum are SL 44, MP Chari and CSV 33 MF. Young or drought-hit sorghum can poison animals, so cut it only after 50 days.
    hi: हरे चारे के लिए ज्वार की अच्छी किस्में एसएल 44, एमपी चरी और सीएसवी 33 एमएफ हैं। छोटी या सूखे की मारी ज्वार पशुओं के लिए ज़हरीली हो सकती है, इसलिए 50 दिन के बाद ही काटें।
    ta: சோளத்தில் பசுந்தீவனத்துக்கு எஸ்எல் 44, எம்பி சரி, சிஎஸ்வி 33 எம்எஃப் ஏற்ற ரகங்கள். இளம் அல்லது வறட்சியில் வாடிய சோளம் கால்நடைக்கு நஞ்சாகலாம்; 50 நாளுக்குப் பிறகே அறுங்கள்.
  sources: [model_written]
