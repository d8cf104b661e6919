# An amount is given only where it has been stable for several years.
- code: chief_minister_income_support
  category: scheme
  name: {en: the Chief Minister's farmer payment, hi: मुख्यमंत्री किसान योजना, ta: முதலமைச்சர் உழவர் நிதி}
  aliases: [kisan kalyan, cm kisan, mukhyamantri kisan, mukhya mantri kisan, chief minister kisan, chief minister farmer, किसान कल्याण, मुख्यमंत्री किसान, सीएम किसान]
  facts:
    - text:
        en: Madhya Pradesh, Rajasthan and Odisha each add a Chief Minister's payment to PM-KISAN. Check it on your state's portal, or ask the village revenue officer; e-KYC and an Aadhaar-linked account are needed.
        hi: मध्य प्रदेश, राजस्थान और ओडिशा पीएम किसान के ऊपर मुख्यमंत्री किसान की राशि देते हैं। इसे राज्य के पोर्टल पर देखें या पटवारी से पूछें; ई-केवाईसी और आधार से जुड़ा खाता ज़रूरी है।
        ta: மத்தியப் பிரதேசம், ராஜஸ்தான், ஒடிசா ஆகியவை பிஎம் கிசானுடன் முதலமைச்சர் நிதியும் தருகின்றன. மாநில இணையதளத்தில் அல்லது கிராம அலுவலரிடம் சரிபாருங்கள்; இ-கேஒய்சியும் ஆதார் இணைந்த கணக்கும் தேவை.
      sources: [model_written]
    - states: [Madhya Pradesh]
      text:
        en: Mukhyamantri Kisan Kalyan Yojana pays PM-KISAN farmers of Madhya Pradesh another 6,000 rupees a year. Check it on the SAARA portal, and ask your patwari about a missing payment.
        hi: मुख्यमंत्री किसान कल्याण योजना में मध्य प्रदेश के पीएम किसान लाभार्थियों को साल में 6,000 रुपये और मिलते हैं। स्थिति सारा पोर्टल पर देखें, और किस्त न आए तो पटवारी से मिलें।
        ta: முக்கியமந்திரி கிசான் கல்யாண் திட்டம் மத்தியப் பிரதேச பிஎம் கிசான் பயனாளிகளுக்கு ஆண்டுக்கு மேலும் 6,000 ரூபாய் தருகிறது. சாரா இணையதளத்தில் பாருங்கள்; வராவிட்டால் பட்வாரியை அணுகுங்கள்.
      sources: [model_written]

- code: namo_shetkari
  category: scheme
  name: {en: Namo Shetkari, hi: नमो शेतकरी, ta: நமோ ஷேத்கரி}
  aliases: [namo kisan, shetkari, mahasanman, namo samman, नमो किसान]
  facts:
    - text:
        en: Namo Shetkari pays PM-KISAN farmers of Maharashtra another 6,000 rupees a year, with no separate application. Check the status on its portal, or at the taluka agriculture office.
        hi: नमो शेतकरी में महाराष्ट्र के पीएम किसान लाभार्थियों को बिना अलग आवेदन साल में 6,000 रुपये और मिलते हैं। स्थिति इसके पोर्टल या तालुका कृषि कार्यालय में देखें।
        ta: நமோ ஷேத்கரி திட்டம் மகாராஷ்டிர பிஎம் கிசான் பயனாளிகளுக்குத் தனி விண்ணப்பமின்றி ஆண்டுக்கு மேலும் 6,000 ரூபாய் தருகிறது. நிலையை அதன் இணையதளம் அல்லது வட்ட வேளாண் அலுவலகத்தில் பாருங்கள்.
      sources: [model_written]

- code: kalia
  category: scheme
  name: {en: KALIA, hi: कालिया योजना, ta: காலியா திட்டம்}
  aliases: [kalia yojana, kaliya yojana]
  facts:
    - text:
        en: Odisha has replaced KALIA with CM-KISAN, which pays small and landless farmers. Check your status with your Aadhaar on the CM-KISAN portal, or at the block agriculture office.
        hi: ओडिशा में कालिया की जगह अब सीएम किसान योजना है, जो छोटे और भूमिहीन किसानों को पैसा देती है। स्थिति आधार से सीएम किसान पोर्टल या ब्लॉक कृषि कार्यालय में देखें।
        ta: ஒடிசாவில் காலியாவுக்குப் பதிலாக இப்போது சிஎம் கிசான் திட்டம் சிறு, நிலமற்ற விவசாயிகளுக்குப் பணம் தருகிறது. நிலையை ஆதாருடன் அதன் இணையதளம் அல்லது வட்டார வேளாண் அலுவலகத்தில் பாருங்கள்.
      sources: [model_written]

- code: rythu_bharosa
  category: scheme
  name: {en: Rythu Bharosa, hi: रायतु भरोसा, ta: ரைத்து பரோசா}
  aliases: [rythu bandhu, raithu bandhu, raithu bharosa, annadata sukhibhava, annadatha sukhibhava]
  facts:
    - text:
        en: Telangana pays farmers by the acre under Rythu Bharosa, and Andhra Pradesh pays each family under Annadata Sukhibhava. Ask your village agriculture officer, with your passbook and Aadhaar.
        hi: तेलंगाना रायतु भरोसा में प्रति एकड़ और आंध्र प्रदेश अन्नदाता सुखीभव में प्रति परिवार पैसा देता है। पासबुक और आधार लेकर गांव के कृषि अधिकारी से मिलें।
        ta: தெலங்கானா ரைத்து பரோசாவில் ஏக்கர் கணக்கிலும், ஆந்திரா அன்னதாதா சுகீபவாவில் குடும்பத்துக்கும் பணம் தருகின்றன. பட்டா புத்தகம், ஆதாருடன் கிராம வேளாண் அலுவலரை அணுகுங்கள்.
      sources: [model_written]

- code: krishak_bandhu
  category: scheme
  name: {en: Krishak Bandhu, hi: कृषक बंधु, ta: கிருஷக் பந்து}
  aliases: [krishok bondhu, krisak bandhu]
  facts:
    - text:
        en: Krishak Bandhu is West Bengal's payment to farmers in two instalments a year, with a death benefit. Apply or check it at the block agriculture office, with your land record and voter card.
        hi: कृषक बंधु में पश्चिम बंगाल के किसानों को साल में दो किस्तें और मृत्यु पर सहायता मिलती है। आवेदन या स्थिति के लिए ज़मीन के कागज़ और वोटर कार्ड लेकर ब्लॉक कृषि कार्यालय जाएं।
        ta: கிருஷக் பந்து மேற்கு வங்க விவசாயிகளுக்கு ஆண்டுக்கு இரு தவணையும் இறப்பு உதவியும் தருகிறது. நில ஆவணம், வாக்காளர் அட்டையுடன் வட்டார வேளாண் அலுவலகத்தை அணுகுங்கள்.
      sources: [model_written]

- code: diesel_subsidy
  category: scheme
  name: {en: diesel subsidy, hi: डीज़ल अनुदान, ta: டீசல் மானியம்}
  aliases: [diesel anudan, diesel anudaan, subsidy on diesel, diesel grant, डीजल सब्सिडी]
  facts:
    - text:
        en: Bihar pays a diesel subsidy for irrigation when it opens applications in a dry season. Apply or check it on the DBT Agriculture portal, with your registration number and diesel receipt.
        hi: बिहार सूखे मौसम में आवेदन खुलने पर सिंचाई के डीज़ल पर अनुदान देता है। पंजीकरण संख्या और डीज़ल की रसीद से डीबीटी कृषि पोर्टल पर आवेदन करें या स्थिति देखें।
        ta: வறண்ட பருவத்தில் பீகார் அரசு பாசன டீசலுக்கு மானியம் தருகிறது. பதிவு எண், டீசல் ரசீதுடன் டிபிடி வேளாண் இணையதளத்தில் விண்ணப்பியுங்கள் அல்லது நிலையைப் பாருங்கள்.
      sources: [model_written]

- code: fencing_subsidy
  category: scheme
  name: {en: fencing subsidy, hi: तारबंदी योजना, ta: வேலி மானியம்}
  aliases: [tarbandi, tar bandi, wire fencing, barbed wire, solar fencing, subsidy for fencing, subsidy on fencing, fencing scheme, तारबंदी, சூரிய மின்வேலி]
  facts:
    - text:
        en: Rajasthan, Gujarat and some other states pay part of the cost of field fencing. Apply on the state's farmer portal with your land record, and build only after approval.
        hi: राजस्थान, गुजरात और कुछ दूसरे राज्य खेत की तारबंदी का कुछ खर्च देते हैं। जमाबंदी के साथ राज्य के किसान पोर्टल पर आवेदन करें और मंज़ूरी के बाद ही काम कराएं।
        ta: ராஜஸ்தான், குஜராத் உள்ளிட்ட சில மாநிலங்கள் வேலிச் செலவில் ஒரு பகுதியைத் தருகின்றன. நில ஆவணத்துடன் மாநில இணையதளத்தில் விண்ணப்பித்து, ஒப்புதலுக்குப் பிறகே அமையுங்கள்.
      sources: [model_written]

- code: state_portals
  category: scheme
  name: {en: state farmer portals, hi: राज्य के किसान पोर्टल, ta: மாநில உழவர் இணையதளங்கள்}
  aliases: [ikhedut, i khedut, khedut portal, mahadbt, maha dbt, raj kisan, rajkisan, pardarshi, dbt portal, dbt agriculture, agri darshan, आई खेडूत, महाडीबीटी, राज किसान, पारदर्शी किसान, डीबीटी पोर्टल]
  facts:
    - text:
        en: Register once on your state's farmer portal with your Aadhaar, land record and bank account, then apply for subsidies and track them there. A Common Service Centre can do it for you.
        hi: राज्य के किसान पोर्टल पर आधार, खतौनी और बैंक खाते से एक बार पंजीकरण करें, फिर वहीं अनुदान का आवेदन करें और स्थिति देखें। जन सेवा केंद्र भी यह कर देता है।
        ta: மாநில உழவர் இணையதளத்தில் ஆதார், நில ஆவணம், வங்கிக் கணக்குடன் ஒருமுறை பதிந்தால், அங்கேயே மானியத்துக்கு விண்ணப்பித்து நிலையைப் பார்க்கலாம். இ-சேவை மையத்திலும் செய்யலாம்.
      sources: [model_written]

- code: uzhavan_app
  category: scheme
  name: {en: the Uzhavan app, hi: उझवन ऐप, ta: உழவன் செயலி}
  aliases: [uzhavan, ulavan, uzhavan app, உழவன் ஆப்]
  facts:
    - text:
        en: Tamil Nadu's free Uzhavan app lets you register for subsidies, see seed and fertilizer stocks, hire machines and find your agriculture officer.
        hi: तमिलनाडु के मुफ्त उझवन ऐप से अनुदान का पंजीकरण, बीज और खाद का स्टॉक, किराये की मशीनें और अपने कृषि अधिकारी की जानकारी मिलती है।
        ta: தமிழக அரசின் இலவச உழவன் செயலியில் மானியத்துக்குப் பதியலாம், விதை, உர இருப்பைப் பார்க்கலாம், இயந்திரம் வாடகைக்கு எடுக்கலாம், வேளாண் அலுவலரையும் அறியலாம்.
      sources: [model_written]
