- code: soil_health_card
  name: {en: Soil Health Card, hi: मृदा स्वास्थ्य कार्ड, ta: மண்வள அட்டை}
  aliases: [soil card, soil health, सॉइल हेल्थ कार्ड, सॉयल हेल्थ कार्ड, मिट्टी कार्ड, mrida swasthya card, மண் வள அட்டை, mann vala attai, mrida card, mitti card]
  benefit:
    en: The Soil Health Card is a free report of your soil's nutrients, with the fertilizer that each crop needs.
    hi: मृदा स्वास्थ्य कार्ड आपकी मिट्टी के पोषक तत्वों की मुफ्त रिपोर्ट है, जिसमें हर फसल के लिए खाद की मात्रा लिखी होती है।
    ta: மண்வள அட்டை என்பது உங்கள் மண்ணின் சத்துகளையும் ஒவ்வொரு பயிருக்கான உர அளவையும் காட்டும் இலவச அறிக்கை.
  eligibility:
    en: Every farmer qualifies, and the test is repeated about every three years.
    hi: हर किसान पात्र है, और जांच करीब हर तीन साल में दोहराई जाती है।
    ta: எல்லா விவசாயிகளுக்கும் தகுதி உண்டு; சுமார் மூன்று ஆண்டுக்கு ஒருமுறை மறுபரிசோதனை நடக்கும்.
  application:
    en: Give a soil sample with your Aadhaar and survey number at the block agriculture office or a soil laboratory.
    hi: आधार और खसरा नंबर के साथ मिट्टी का नमूना ब्लॉक के कृषि कार्यालय या मिट्टी जांच प्रयोगशाला में दें।
    ta: ஆதார், சர்வே எண்ணுடன் மண் மாதிரியை வட்டார வேளாண் அலுவலகத்திலோ மண் பரிசோதனை நிலையத்திலோ கொடுங்கள்.
  contact:
    en: Ask at your block agriculture office, or call the Kisan Call Centre.
    hi: ब्लॉक के कृषि कार्यालय में पूछें या किसान कॉल सेंटर पर फोन करें।
    ta: வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள் அல்லது கிசான் அழைப்பு மையத்தை அழையுங்கள்.
  phone: 1800-180-1551
  website: https://soilhealth.dac.gov.in
  sources: [soil_health_guidelines, model_written]

- code: e_nam
  name: {en: e-NAM, hi: ई-नाम, ta: இ-நாம்}
  aliases: [enam, national agriculture market, online mandi, ईनाम पोर्टल, राष्ट्रीय कृषि बाजार, ऑनलाइन मंडी, தேசிய வேளாண் சந்தை]
  benefit:
    en: On e-NAM, traders from many markets bid for your produce online and the money goes to your bank account.
    hi: ई-नाम पर कई मंडियों के व्यापारी आपकी उपज की ऑनलाइन बोली लगाते हैं और पैसा बैंक खाते में आता है।
    ta: இ-நாம் மூலம் பல சந்தைகளின் வியாபாரிகள் உங்கள் விளைபொருளை இணையத்தில் ஏலம் கேட்பார்கள்; பணம் வங்கிக் கணக்கில் வரும்.
  eligibility:
    en: Any farmer who sells at a market linked to e-NAM can use it free.
    hi: ई-नाम से जुड़ी मंडी में बेचने वाला कोई भी किसान इसे मुफ्त इस्तेमाल कर सकता है।
    ta: இ-நாமுடன் இணைந்த விற்பனைக் கூடத்தில் விற்கும் எந்த விவசாயியும் இலவசமாகப் பயன்படுத்தலாம்.
  application:
    en: Register at the market gate or in the e-NAM app with your Aadhaar and bank passbook.
    hi: आधार और बैंक पासबुक से मंडी के गेट पर या ई-नाम ऐप में पंजीकरण करें।
    ta: ஆதார், வங்கிப் புத்தகத்துடன் விற்பனைக் கூடத்தில் அல்லது இ-நாம் செயலியில் பதிவு செய்யுங்கள்.
  contact:
    en: Call the e-NAM helpline or ask the market secretary.
    hi: ई-नाम हेल्पलाइन पर फोन करें या मंडी सचिव से पूछें।
    ta: இ-நாம் உதவி எண்ணை அழையுங்கள் அல்லது விற்பனைக் கூட அலுவலரிடம் கேளுங்கள்.
  phone: 1800-270-0224
  website: https://enam.gov.in
  sources: [model_written]

- code: procurement
  name: {en: government procurement, hi: सरकारी खरीद, ta: அரசு கொள்முதல்}
  aliases: [procurement, procurement centre, purchase centre, e uparjan, meri fasal mera byora, sarkari kharid, खरीद केंद्र, क्रय केंद्र, उपार्जन, मेरी फसल मेरा ब्यौरा, கொள்முதல் நிலையம், kolmuthal nilaiyam, bechne ka panjiyan, bechne ka panjikaran, kharid panjiyan, kharid kendra]
  benefit:
    en: Government centres buy notified crops at the minimum support price and pay into your bank account.
    hi: सरकारी केंद्र अधिसूचित फसलें न्यूनतम समर्थन मूल्य पर खरीदते हैं और पैसा बैंक खाते में देते हैं।
    ta: அரசு கொள்முதல் நிலையங்கள் அறிவிக்கப்பட்ட பயிர்களைக் குறைந்தபட்ச ஆதரவு விலையில் வாங்கி, பணத்தை வங்கிக் கணக்கில் செலுத்தும்.
  eligibility:
    en: Registered farmers can sell produce that is clean and dry enough to meet the standard.
    hi: पंजीकृत किसान मानक के अनुसार साफ और सूखी उपज बेच सकते हैं।
    ta: பதிவு செய்த விவசாயிகள், தரத்துக்கு ஏற்பச் சுத்தமாக உலர்த்திய விளைபொருளை விற்கலாம்.
  application:
    en: Register before harvest on your state's procurement portal or at a Common Service Centre, with your Aadhaar, land record and passbook.
    hi: कटाई से पहले आधार, खतौनी और पासबुक के साथ राज्य के खरीद पोर्टल या जन सेवा केंद्र पर पंजीकरण कराएं।
    ta: அறுவடைக்கு முன் ஆதார், சிட்டா, அடங்கல், வங்கிப் புத்தகத்துடன் மாநிலக் கொள்முதல் இணையதளத்தில் அல்லது பொது சேவை மையத்தில் பதிவு செய்யுங்கள்.
  contact:
    en: Ask at your block agriculture office, or call the Kisan Call Centre.
    hi: ब्लॉक के कृषि कार्यालय में पूछें या किसान कॉल सेंटर पर फोन करें।
    ta: வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள் அல்லது கிசான் அழைப்பு மையத்தை அழையுங்கள்.
  phone: 1800-180-1551
  questions:
    - code: quality
      name: {en: accepted moisture, hi: खरीद में नमी की सीमा, ta: ஏற்கப்படும் ஈரப்பதம்}
      answer:
        en: Government centres take paddy with up to 17 percent moisture, wheat and most pulses with 12, and mustard with 8. Dry and clean it first, or it can be refused.
        hi: सरकारी केंद्र धान 17 प्रतिशत, गेहूं और ज़्यादातर दालें 12, और सरसों 8 प्रतिशत तक नमी पर लेते हैं। पहले सुखाकर साफ़ करें, वरना लौटाया जा सकता है।
        ta: அரசு மையங்கள் நெல்லை 17 சதவீதம், கோதுமை, பயறுகளை 12, கடுகை 8 சதவீதம் ஈரப்பதம் வரை எடுக்கும். உலர்த்திச் சுத்தம் செய்யாவிட்டால் மறுக்கலாம்.
    - code: payment
      kinds: [topic.status]
      name: {en: payment for produce, hi: उपज का भुगतान, ta: கொள்முதல் பணம்}
      answer:
        en: The money should reach your Aadhaar-linked account within about a week. If it has not, take your weighing receipt to the centre or the district supply office.
        hi: पैसा करीब हफ़्ते भर में आधार से जुड़े खाते में आ जाना चाहिए। न आए तो तौल पर्ची लेकर केंद्र या ज़िला आपूर्ति कार्यालय जाएं।
        ta: சுமார் ஒரு வாரத்தில் ஆதார் இணைந்த கணக்கில் பணம் வர வேண்டும். வராவிட்டால் எடை ரசீதுடன் மையத்துக்கோ மாவட்ட வழங்கல் அலுவலகத்துக்கோ செல்லுங்கள்.
  sources: [model_written]

- code: farmer_registry
  name: {en: Farmer ID, hi: फार्मर आईडी, ta: விவசாயி அடையாள எண்}
  aliases: [farmer registry, farmer registration, agristack, kisan id, kisan panjikaran, फार्मर रजिस्ट्री, किसान आईडी, किसान पंजीकरण, விவசாயி அடையாள அட்டை, விவசாயி பதிவு]
  benefit:
    en: A Farmer ID links your Aadhaar to your land record, and more and more states ask for it for schemes and loans.
    hi: फार्मर आईडी आपके आधार को ज़मीन के रिकॉर्ड से जोड़ती है, और कई राज्य अब योजनाओं और कर्ज़ के लिए इसे मांगते हैं।
    ta: விவசாயி அடையாள எண் உங்கள் ஆதாரை நில ஆவணத்துடன் இணைக்கும்; திட்டங்களுக்கும் கடனுக்கும் பல மாநிலங்கள் இதைக் கேட்கின்றன.
  eligibility:
    en: Anyone whose name is in a farm land record can register.
    hi: खेती की ज़मीन के रिकॉर्ड में जिसका नाम है, वह पंजीकरण करा सकता है।
    ta: விவசாய நில ஆவணத்தில் பெயர் உள்ள எவரும் பதிவு செய்யலாம்.
  application:
    en: Register on your state's Farmer Registry or at a Common Service Centre with your Aadhaar, its mobile number and your land record.
    hi: आधार, उससे जुड़ा मोबाइल और खतौनी लेकर राज्य की फार्मर रजिस्ट्री या जन सेवा केंद्र पर पंजीकरण कराएं।
    ta: ஆதார், அதனுடன் இணைந்த கைபேசி, பட்டாவுடன் மாநில விவசாயி பதிவேட்டில் அல்லது பொது சேவை மையத்தில் பதிவு செய்யுங்கள்.
  contact:
    en: Ask at your block agriculture office, or call the Kisan Call Centre.
    hi: ब्लॉक के कृषि कार्यालय में पूछें या किसान कॉल सेंटर पर फोन करें।
    ta: வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள் அல்லது கிசான் அழைப்பு மையத்தை அழையுங்கள்.
  phone: 1800-180-1551
  website: https://agristack.gov.in
  sources: [model_written]
