# Money that a farmer is owed.
- code: cane_payment
  category: scheme
  name: {en: sugarcane payment, hi: गन्ना भुगतान, ta: கரும்புப் பணம்}
  aliases: [cane payment, cane arrears, sugarcane arrears, cane dues, sugarcane dues, payment of sugarcane, payment for sugarcane, mill payment, mill has not paid, ganna bhugtan, ganne ka bhugtan, ganne ka payment, ganna payment, ganne ka paisa, गन्ने का भुगतान, गन्ने का पैसा, गन्ने का पेमेंट, गन्ना बकाया, गन्ने का बकाया, मिल से पैसा, मिल ने पैसा, கரும்பு நிலுவை, கரும்பு பாக்கி, ஆலை பணம்]
  facts:
    - text:
        en: A sugar mill must pay for cane within 14 days of delivery, or add 15 percent yearly interest. Take your weighment slips to the cane officer and complain in writing.
        hi: चीनी मिल को गन्ना लेने के 14 दिन में भुगतान करना होता है, वरना 15 प्रतिशत सालाना ब्याज बनता है। तौल पर्चियां लेकर गन्ना अधिकारी को लिखित शिकायत दें।
        ta: கரும்பு கொடுத்த 14 நாளுக்குள் ஆலை பணம் தர வேண்டும்; தவறினால் ஆண்டுக்கு 15 சதவீத வட்டி உண்டு. எடைச் சீட்டுகளுடன் கரும்பு அலுவலரிடம் எழுத்துப் புகார் கொடுங்கள்.
      sources: [model_written]
    - states: [Uttar Pradesh]
      text:
        en: Check your cane payment in the E-Ganna app. The mill must pay within 14 days; if it has not, tell your cane society or call the cane helpline on 1800-121-3203.
        hi: गन्ने का भुगतान ई-गन्ना ऐप में देखें। मिल को 14 दिन में पैसा देना होता है; न मिले तो गन्ना समिति को बताएं या हेल्पलाइन 1800-121-3203 पर फोन करें।
        ta: கரும்புப் பணத்தை இ-கன்னா செயலியில் பாருங்கள். ஆலை 14 நாளுக்குள் தர வேண்டும்; இல்லையெனில் கரும்புச் சங்கத்திடம் அல்லது உதவி எண் 1800-121-3203 இல் புகார் செய்யுங்கள்.
      phone: 1800-121-3203
      sources: [model_written]

- code: cane_slips
  category: scheme
  name: {en: sugarcane supply slips, hi: गन्ना पर्ची, ta: கரும்பு வெட்டு உத்தரவு}
  aliases: [cane slip, sugarcane slip, sugarcane parchi, cane calendar, sugarcane calendar, sugarcane survey, sugarcane bond, sugarcane mill, cutting order, ganna parchi, ganne ki parchi, ganna satta, e ganna, ganna vibhag, cane department, गन्ना विभाग, गन्ने की पर्ची, गन्ना सट्टा, गन्ना कैलेंडर, गन्ना सर्वे, கட்டிங் ஆர்டர்]
  facts:
    - text:
        en: Your cane society or the mill's cane office issues supply slips and corrects your survey or bond. In Uttar Pradesh, slips come by SMS; see the E-Ganna app or call 1800-121-3203.
        hi: गन्ने की पर्ची, सर्वे और सट्टे का सुधार गन्ना समिति या मिल का गन्ना दफ्तर करता है। उत्तर प्रदेश में पर्ची एसएमएस से आती है; ई-गन्ना ऐप देखें या 1800-121-3203 पर फोन करें।
        ta: வெட்டு உத்தரவையும் பதிவுத் திருத்தத்தையும் கரும்புச் சங்கம் அல்லது ஆலையின் கரும்பு அலுவலகம் செய்யும். உத்தரப் பிரதேசத்தில் சீட்டு குறுஞ்செய்தியில் வரும்; இ-கன்னா செயலி அல்லது 1800-121-3203 உதவும்.
      sources: [model_written]

- code: disaster_relief
  category: scheme
  name: {en: crop loss relief, hi: फसल नुकसान राहत, ta: பயிர்ச் சேத நிவாரணம்}
  aliases: [relief fund, disaster relief, drought relief, flood relief, drought subsidy, input subsidy, input anudan, krishi input, sukha rahat, aapda rahat, girdawari, इनपुट अनुदान, सूखा राहत, आपदा राहत, राहत राशि, गिरदावरी, வறட்சி நிவாரணம், வெள்ள நிவாரணம்]
  facts:
    - text:
        en: States pay relief when a declared disaster destroys at least a third of a crop. Report your loss to the village revenue officer at once, and ask there about the survey and payment.
        hi: घोषित आपदा में कम से कम एक तिहाई फसल खराब हो तो राज्य राहत देता है। नुकसान तुरंत पटवारी या लेखपाल को बताएं, और सर्वे व भुगतान के बारे में वहीं पूछें।
        ta: அறிவிக்கப்பட்ட பேரிடரில் மூன்றில் ஒரு பங்குக்கு மேல் பயிர் சேதமானால் மாநிலம் நிவாரணம் தரும். உடனே கிராம நிர்வாக அலுவலரிடம் தெரிவித்து, கணக்கெடுப்பு, பணம் பற்றி அங்கேயே கேளுங்கள்.
      details:
        - en: If the crop is insured, also call 14447 within 72 hours.
          hi: फसल का बीमा हो तो 72 घंटे में 14447 पर भी फोन करें।
          ta: பயிர்க் காப்பீடு இருந்தால் 72 மணி நேரத்துக்குள் 14447 எண்ணையும் அழையுங்கள்.
      sources: [model_written]

- code: price_difference
  category: scheme
  name: {en: the Bhavantar scheme, hi: भावांतर योजना, ta: பாவாந்தர் திட்டம்}
  aliases: [bhavantar, bhavanter, bhawantar, भावांतर, भावान्तर]
  facts:
    - text:
        en: Under Bhavantar, Madhya Pradesh and Haryana pay part of the gap when notified crops sell below a set price. Register on the state portal before the season's deadline, and keep your mandi receipt.
        hi: भावांतर में मध्य प्रदेश और हरियाणा तय फसलों के कम भाव पर बिकने का अंतर देते हैं। समय सीमा से पहले राज्य के पोर्टल पर पंजीकरण कराएं और मंडी की रसीद रखें।
        ta: பாவாந்தர் திட்டத்தில், அறிவித்த பயிர் குறைந்த விலைக்கு விற்றால் மத்தியப் பிரதேசமும் ஹரியானாவும் வித்தியாசத்தைத் தரும். கெடுவுக்கு முன் மாநில இணையதளத்தில் பதிந்து, மண்டி ரசீதை வையுங்கள்.
      sources: [model_written]
