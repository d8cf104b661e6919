- code: pm_kisan
  name: {en: PM-KISAN, hi: पीएम किसान, ta: பிஎம் கிசான்}
  aliases: [pm kisan, pmkisan, pm kishan, kisan samman nidhi, samman nidhi, kisan nidhi, pradhan mantri kisan samman, किसान सम्मान निधि, सम्मान निधि, किसान निधि, प्रधानमंत्री किसान, पी एम किसान, பி எம் கிசான், பிரதமர் கிசான், கிசான் சம்மான் நிதி, கிசான் பணம், கௌரவ நிதி, kisan panam, land seeding, aadhaar seeding, aadhar seeding, लैंड सीडिंग]
  benefit:
    en: PM-KISAN pays 6,000 rupees a year into your Aadhaar-linked bank account, in three instalments of 2,000.
    hi: पीएम किसान में हर साल 6,000 रुपये, 2,000 की तीन किस्तों में, आधार से जुड़े बैंक खाते में आते हैं।
    ta: பிஎம் கிசான் திட்டத்தில் ஆண்டுக்கு 6,000 ரூபாய், 2,000 வீதம் மூன்று தவணையாக, ஆதார் இணைந்த வங்கிக் கணக்கில் வரும்.
  eligibility:
    en: Farming families with land in their own name qualify, except income-tax payers, professionals, and most government staff and pensioners.
    hi: अपने नाम खेती की ज़मीन वाले परिवार पात्र हैं; आयकरदाता, डॉक्टर-वकील जैसे पेशेवर और ज़्यादातर सरकारी कर्मचारी व पेंशनभोगी पात्र नहीं हैं।
    ta: சொந்தப் பெயரில் நிலம் உள்ள விவசாயக் குடும்பங்களுக்குத் தகுதி உண்டு; வருமான வரி செலுத்துவோர், தொழில் வல்லுநர்கள், பெரும்பாலான அரசு ஊழியர், ஓய்வூதியதாரர்களுக்கு இல்லை.
  application:
    en: Register on the PM-KISAN website or at a Common Service Centre with your Aadhaar, land record and bank passbook.
    hi: आधार, खतौनी और बैंक पासबुक के साथ पीएम किसान की वेबसाइट या जन सेवा केंद्र पर पंजीकरण कराएं।
    ta: ஆதார், பட்டா, வங்கிப் புத்தகத்துடன் பிஎம் கிசான் இணையதளத்தில் அல்லது பொது சேவை மையத்தில் பதிவு செய்யுங்கள்.
  contact:
    en: Call the PM-KISAN helpline or visit your block agriculture office.
    hi: पीएम किसान हेल्पलाइन पर फोन करें या ब्लॉक के कृषि कार्यालय जाएं।
    ta: பிஎம் கிசான் உதவி எண்ணை அழையுங்கள் அல்லது வட்டார வேளாண் அலுவலகத்தை அணுகுங்கள்.
  phone: '155261'
  website: https://pmkisan.gov.in
  questions:
    - code: payment_status
      kinds: [topic.status]
      name: {en: payment status, hi: भुगतान की स्थिति, ta: பணப் பட்டுவாடா நிலை}
      aliases: [status, beneficiary status, application status, beneficiary list, स्टेटस, स्थिति, लाभार्थी सूची, ஸ்டேட்டஸ், விண்ணப்ப நிலை, பயனாளி பட்டியல்]
      answer:
        en: I cannot see your account, but Know Your Status on the PM-KISAN website or app shows each payment and why one was stopped. You need your registration number, which the same page finds from your Aadhaar or mobile number.
        hi: आपका खाता यहां से नहीं दिखता, पर पीएम किसान की वेबसाइट या ऐप पर नो योर स्टेटस में हर किस्त और उसके रुकने का कारण दिखता है। इसके लिए पंजीकरण नंबर चाहिए, जो वहीं आधार या मोबाइल नंबर से मिल जाता है।
        ta: உங்கள் கணக்கை என்னால் பார்க்க முடியாது; பிஎம் கிசான் இணையதளம் அல்லது செயலியின் நோ யுவர் ஸ்டேட்டஸ் பகுதியில் ஒவ்வொரு தவணையும், அது நின்ற காரணமும் தெரியும். அதற்கான பதிவு எண்ணை அங்கேயே ஆதார் அல்லது கைபேசி எண் மூலம் பெறலாம்.
    - code: e_kyc
      name: {en: e-KYC, hi: ई-केवाईसी, ta: இ-கேஒய்சி}
      aliases: [ekyc, kyc, केवाईसी, ईकेवाईसी, கேஒய்சி]
      answer:
        en: Do e-KYC with an Aadhaar OTP on the PM-KISAN website, with a face scan in its app, or with a fingerprint at a Common Service Centre. Never tell the OTP to a caller.
        hi: ई-केवाईसी पीएम किसान की वेबसाइट पर आधार ओटीपी से, ऐप में चेहरा स्कैन करके या जन सेवा केंद्र पर अंगूठा लगाकर होती है। फोन करने वाले किसी को ओटीपी न बताएं।
        ta: பிஎம் கிசான் இணையதளத்தில் ஆதார் ஓடிபி மூலமும், செயலியில் முக ஸ்கேன் மூலமும், பொது சேவை மையத்தில் கைரேகை மூலமும் இ-கேஒய்சி செய்யலாம். போனில் கேட்பவரிடம் ஓடிபியைச் சொல்லாதீர்கள்.
    - code: missing_instalment
      name: {en: missing instalment, hi: किस्त नहीं आई, ta: தவணை வரவில்லை}
      aliases: [not received, not credited, not come, not getting, did not get, payment stopped, rejected, नहीं आई, नहीं आया, नहीं मिली, नहीं मिला, नहीं आ रही, रुक गई, nahi aayi, nahi aaya, nahi mili, nahi mila, வரவில்லை, வரல, கிடைக்கவில்லை, varala, varavillai]
      answer:
        en: An instalment usually stops because e-KYC is pending, the land record is not verified or the bank account is not linked to Aadhaar. Check these three under Know Your Status, then go to the bank or agriculture office to correct the one that fails.
        hi: किस्त अक्सर ई-केवाईसी बाकी होने, ज़मीन का सत्यापन न होने या खाता आधार से न जुड़ने पर रुकती है। नो योर स्टेटस में ये तीनों देखें और जो अधूरा हो उसे बैंक या कृषि कार्यालय में ठीक कराएं।
        ta: இ-கேஒய்சி செய்யாதது, நில ஆவணம் சரிபார்க்கப்படாதது, வங்கிக் கணக்கு ஆதாருடன் இணையாதது ஆகியவையே தவணை நிற்க முக்கியக் காரணங்கள். நோ யுவர் ஸ்டேட்டஸில் மூன்றையும் பார்த்து, குறையை வங்கியிலோ வேளாண் அலுவலகத்திலோ சரிசெய்யுங்கள்.
    - code: next_instalment
      name: {en: next instalment, hi: अगली किस्त, ta: அடுத்த தவணை}
      aliases: [next installment, installment date, instalment date, कब आएगी, कब आएगा, कब मिलेगी, kab aayegi, kab aayega, agli kist, எப்போது வரும், எப்போ வரும், eppo varum]
      answer:
        en: One instalment is paid in each of April to July, August to November and December to March. The government announces the exact day on the PM-KISAN website, and I do not have it.
        hi: अप्रैल से जुलाई, अगस्त से नवंबर और दिसंबर से मार्च के बीच एक-एक किस्त आती है। पक्की तारीख सरकार पीएम किसान की वेबसाइट पर बताती है, वह मेरे पास नहीं है।
        ta: ஏப்ரல் முதல் ஜூலை, ஆகஸ்ட் முதல் நவம்பர், டிசம்பர் முதல் மார்ச் என ஒவ்வொரு காலத்திலும் ஒரு தவணை வரும். சரியான தேதியை அரசு பிஎம் கிசான் இணையதளத்தில் அறிவிக்கும்; அது என்னிடம் இல்லை.
    - code: aadhaar_link
      name: {en: linking Aadhaar to the bank, hi: बैंक से आधार जोड़ना, ta: வங்கியுடன் ஆதார் இணைப்பு}
      aliases: [aadhaar seeding, aadhar seeding, adhar seeding, bank seeding, aadhaar link, aadhar link, npci, आधार सीडिंग, आधार लिंक, एनपीसीआई, ஆதார் இணைப்பு]
      answer:
        en: Ask your bank to link your account to Aadhaar for government payments, which it calls NPCI seeding. A new India Post Payments Bank account also works.
        hi: बैंक से कहें कि सरकारी भुगतान के लिए खाता आधार से जोड़ दे; इसे एनपीसीआई सीडिंग कहते हैं। डाकघर के पेमेंट्स बैंक में नया खाता भी चलता है।
        ta: அரசுப் பணம் வர உங்கள் கணக்கை ஆதாருடன் இணைக்க, வங்கியில் என்பிசிஐ இணைப்பு கேளுங்கள். அஞ்சலக பேமெண்ட்ஸ் வங்கியில் புதிய கணக்கும் தொடங்கலாம்.
    - code: land_verification
      name: {en: land verification, hi: भूमि सत्यापन, ta: நிலச் சரிபார்ப்பு}
      aliases: [land seeding, bhulekh ankan, लैंड सीडिंग, भूलेख अंकन]
      answer:
        en: If your status shows land seeding as No, take your land record and Aadhaar to the village revenue officer or the agriculture office. Payments resume after they verify it.
        hi: स्टेटस में लैंड सीडिंग नहीं दिखे तो खतौनी और आधार लेकर पटवारी, लेखपाल या कृषि कार्यालय जाएं। सत्यापन के बाद किस्त फिर आने लगती है।
        ta: நில இணைப்பு இல்லை என்று காட்டினால், பட்டா, ஆதாருடன் கிராம நிர்வாக அலுவலர் அல்லது வேளாண் அலுவலகத்தை அணுகுங்கள். சரிபார்த்த பின் தவணை மீண்டும் வரும்.
    - code: pending_approval
      name: {en: pending approval, hi: मंज़ूरी बाकी, ta: ஒப்புதல் நிலுவை}
      aliases: [pending district, pending state, pending level, registration pending, application rejected, registration rejected, पेंडिंग, रिजेक्ट, நிராகரிப்பு]
      answer:
        en: A new PM-KISAN registration must be approved by the block, district and state. If it is stuck or rejected, take your Aadhaar, land record and passbook to the agriculture office.
        hi: पीएम किसान का नया पंजीकरण ब्लॉक, ज़िले और राज्य से मंज़ूर होता है। अटका या रद्द हो तो आधार, खतौनी और पासबुक लेकर कृषि कार्यालय जाएं।
        ta: புதிய பிஎம் கிசான் பதிவுக்கு வட்டார, மாவட்ட, மாநில ஒப்புதல் தேவை. தாமதமானாலோ நிராகரிக்கப்பட்டாலோ ஆதார், பட்டா, வங்கிப் புத்தகத்துடன் வேளாண் அலுவலகம் செல்லுங்கள்.
    - code: registration_number
      name: {en: registration number, hi: पंजीकरण संख्या, ta: பதிவு எண்}
      aliases: [registration id, रजिस्ट्रेशन नंबर]
      answer:
        en: On the PM-KISAN website, open Know Your Status and choose Know Your Registration Number. Enter your Aadhaar or mobile number and the OTP that you receive.
        hi: पीएम किसान की वेबसाइट पर नो योर स्टेटस खोलकर नो योर रजिस्ट्रेशन नंबर चुनें। आधार या मोबाइल नंबर और आया हुआ ओटीपी डालें।
        ta: பிஎம் கிசான் இணையதளத்தில் நிலை அறியும் பக்கத்தில், பதிவு எண்ணை அறிக என்பதைத் தேர்ந்தெடுங்கள். ஆதார் அல்லது கைபேசி எண்ணையும், வரும் ஓடிபியையும் உள்ளிடுங்கள்.
    - code: bank_account
      name: {en: changing the bank account, hi: बैंक खाता बदलना, ta: வங்கிக் கணக்கு மாற்றம்}
      aliases: [change account, wrong account, account correction, update account, khata badalna, गलत खाता, दूसरे खाते]
      answer:
        en: PM-KISAN pays into the account most recently linked to your Aadhaar for government payments. To change it, ask the bank that you prefer to make that link.
        hi: पीएम किसान का पैसा उस खाते में जाता है जो सरकारी भुगतान के लिए सबसे बाद में आधार से जुड़ा। बदलना हो तो अपनी पसंद के बैंक में आधार सीडिंग कराएं।
        ta: அரசுப் பணத்துக்காகக் கடைசியாக ஆதாருடன் இணைத்த கணக்குக்கே பிஎம் கிசான் பணம் போகும். மாற்ற, நீங்கள் விரும்பும் வங்கியில் அந்த இணைப்பைச் செய்யுங்கள்.
    - code: inheritance
      name: {en: after the holder dies, hi: लाभार्थी की मृत्यु, ta: பயனாளி இறப்பு}
      aliases: [death, died, heir, inherited, virasat, मृत्यु, वरासत, வாரிசு]
      answer:
        en: PM-KISAN does not pass on by itself, so report the death to the agriculture office. Once the land is in their name, the heirs can register afresh.
        hi: पीएम किसान अपने आप वारिस को नहीं मिलता, इसलिए मृत्यु की सूचना कृषि कार्यालय को दें। ज़मीन नाम होने के बाद वारिस नया पंजीकरण करा सकते हैं।
        ta: பிஎம் கிசான் தானாக வாரிசுக்கு மாறாது; இறப்பை வேளாண் அலுவலகத்தில் தெரிவியுங்கள். பட்டா மாறிய பின் வாரிசுகள் புதிதாகப் பதியலாம்.
    - code: refund
      name: {en: returning payments, hi: पैसा लौटाना, ta: பணத்தைத் திருப்புதல்}
      aliases: [refund, surrender, recovery notice, सरेंडर, वसूली]
      answer:
        en: If you do not qualify, surrender the benefit and refund it on the PM-KISAN website. If you were removed by mistake, appeal at the district agriculture office.
        hi: आप पात्र नहीं हैं तो पीएम किसान की वेबसाइट पर लाभ छोड़ें और पैसा लौटाएं। नाम गलती से कटा हो तो ज़िला कृषि कार्यालय में अपील करें।
        ta: தகுதி இல்லையெனில் பிஎம் கிசான் இணையதளத்தில் விலகி, பணத்தைத் திருப்பிச் செலுத்துங்கள். தவறாக நீக்கப்பட்டிருந்தால் மாவட்ட வேளாண் அலுவலகத்தில் முறையிடுங்கள்.
    - code: correction
      name: {en: correcting details, hi: जानकारी में सुधार, ta: விவரத் திருத்தம்}
      aliases: [correction, change mobile number, update mobile, wrong name, change bank account, सुधार, नाम गलत, नंबर बदल, sudhar, naam galat, திருத்தம், பெயர் மாற்றம்]
      answer:
        en: Correct your name or mobile number in the Farmers Corner of the PM-KISAN website or at a Common Service Centre. The money goes to whichever account is linked to your Aadhaar, so change that at the bank.
        hi: नाम या मोबाइल नंबर पीएम किसान वेबसाइट के फार्मर्स कॉर्नर या जन सेवा केंद्र पर सुधरवाएं। पैसा आधार से जुड़े खाते में ही जाता है, इसलिए खाता बैंक में बदलवाएं।
        ta: பெயர், கைபேசி எண்ணை பிஎம் கிசான் இணையதளத்தில் அல்லது பொது சேவை மையத்தில் திருத்தலாம். ஆதார் இணைந்த கணக்குக்கே பணம் போகும், எனவே கணக்கை வங்கியில் மாற்றுங்கள்.
    - code: tenant
      attributes: [tenant]
      name: {en: instalments for tenants, hi: बटाईदार को किस्त, ta: குத்தகைதாரருக்குத் தவணை}
      answer:
        en: Only the person named in the land record gets it, so a tenant or a son does not, until the land is in their own name.
        hi: पैसा उसी को मिलता है जिसका नाम ज़मीन के रिकॉर्ड में है; बटाईदार या बेटे को तभी, जब ज़मीन उनके नाम हो जाए।
        ta: நில ஆவணத்தில் பெயர் உள்ளவருக்கு மட்டுமே கிடைக்கும்; நிலம் தங்கள் பெயருக்கு மாறும் வரை குத்தகைதாரருக்கோ மகனுக்கோ கிடைக்காது.
  sources: [pm_kisan_guidelines, model_written]

- code: crop_insurance
  name: {en: crop insurance, hi: फसल बीमा, ta: பயிர்க் காப்பீடு}
  aliases: [pmfby, insurance, fasal bima, fasal beema, bima, pradhan mantri fasal bima yojana, बीमा, पीएमएफबीवाई, பயிர் காப்பீடு, காப்பீடு, காப்பீட்டு, இன்சூரன்ஸ், payir kappeedu, kappeedu]
  benefit:
    en: Pradhan Mantri Fasal Bima Yojana covers losses from natural causes, for a premium of at most 2 percent of the sum insured in kharif, 1.5 in rabi and 5 for cash and horticultural crops.
    hi: प्रधानमंत्री फसल बीमा योजना प्राकृतिक नुकसान की भरपाई करती है, और प्रीमियम बीमित राशि का खरीफ में अधिकतम 2, रबी में 1.5 और नकदी व बागवानी फसलों में 5 प्रतिशत है।
    ta: பிரதமரின் பயிர்க் காப்பீட்டுத் திட்டம் இயற்கை இழப்புக்கு ஈடு தரும்; பிரீமியம் காப்பீட்டுத் தொகையில் அதிகபட்சம் காரீஃபுக்கு 2, ராபிக்கு 1.5, பணப்பயிர், தோட்டப் பயிருக்கு 5 சதவீதம்.
  eligibility:
    en: Owners, tenants and sharecroppers qualify for crops that their state has notified for the area.
    hi: मालिक, किरायेदार और बटाईदार, सभी उन फसलों के लिए पात्र हैं जो राज्य ने उस क्षेत्र में अधिसूचित की हैं।
    ta: அந்தப் பகுதிக்கு மாநில அரசு அறிவித்த பயிர்களுக்கு நில உரிமையாளர், குத்தகைதாரர் அனைவரும் சேரலாம்.
  application:
    en: Enrol at your bank, a Common Service Centre or the PMFBY website with Aadhaar, land record, passbook and sowing certificate, before your state's last date.
    hi: राज्य की आखिरी तारीख से पहले आधार, खतौनी, पासबुक और बुवाई प्रमाणपत्र के साथ बैंक, जन सेवा केंद्र या योजना की वेबसाइट पर बीमा कराएं।
    ta: கடைசித் தேதிக்கு முன் ஆதார், சிட்டா, அடங்கல், வங்கிப் புத்தகத்துடன் வங்கி, பொது சேவை மையம் அல்லது திட்ட இணையதளத்தில் பதிவு செய்யுங்கள்.
  contact:
    en: Call the crop insurance helpline, or ask your bank.
    hi: फसल बीमा हेल्पलाइन पर फोन करें या अपने बैंक से पूछें।
    ta: பயிர்க் காப்பீட்டு உதவி எண்ணை அழையுங்கள் அல்லது உங்கள் வங்கியில் கேளுங்கள்.
  phone: '14447'
  website: https://pmfby.gov.in
  questions:
    - code: report_loss
      name: {en: reporting a loss, hi: नुकसान की सूचना, ta: இழப்பைத் தெரிவித்தல்}
      aliases: [claim, crop loss, crop damage, compensation, क्लेम, मुआवजा, मुआवज़ा, फसल खराब, muavja, muawza, இழப்பீடு, நிவாரணம், பயிர் சேதம், ilappeedu, nivaranam]
      answer:
        en: Report damage from hail, flooding or rain after harvest within 72 hours on 14447, in the Crop Insurance app or at your bank, and keep photographs. If you are not insured, ask the village revenue officer to record it for disaster relief.
        hi: ओले, जलभराव या कटाई के बाद बारिश से हुए नुकसान की सूचना 72 घंटे में 14447, क्रॉप इंश्योरेंस ऐप या बैंक को दें और फोटो रखें। बीमा न हो तो आपदा राहत के लिए पटवारी से नुकसान दर्ज कराएं।
        ta: ஆலங்கட்டி, வெள்ளம், அறுவடைக்குப் பிந்தைய மழைச் சேதத்தை 72 மணி நேரத்துக்குள் 14447 எண், காப்பீட்டுச் செயலி அல்லது வங்கியில் தெரிவித்து, படம் எடுத்து வையுங்கள். காப்பீடு இல்லையென்றால் நிவாரணத்துக்குக் கிராம நிர்வாக அலுவலரிடம் பதிவு செய்யுங்கள்.
    - code: enrolment_deadline
      kinds: [topic.deadline]
      name: {en: last date to enrol, hi: बीमा की आखिरी तारीख, ta: காப்பீட்டுக் கடைசி நாள்}
      aliases: [insurance last date, bima last date, pmfby last date, बीमा अंतिम तिथि, காப்பீடு கடைசி தேதி]
      answer:
        en: Crop insurance usually closes on 31 July for kharif and 31 December for rabi. Some states and crops close earlier, so confirm your date on 14447.
        hi: फसल बीमा आम तौर पर खरीफ में 31 जुलाई और रबी में 31 दिसंबर को बंद होता है। कुछ राज्यों और फसलों में पहले, इसलिए तारीख 14447 पर पक्की करें।
        ta: பயிர்க் காப்பீடு பொதுவாகக் காரிஃபுக்கு ஜூலை 31, ரபிக்கு டிசம்பர் 31 அன்று முடியும். சம்பா நெல் போன்றவற்றுக்கு முன்பே முடியும் என்பதால் 14447 இல் உறுதி செய்யுங்கள்.
    - code: rejected_claim
      name: {en: a rejected claim, hi: दावा खारिज, ta: இழப்பீடு மறுப்பு}
      aliases: [claim rejected, claim denied, claim less, क्लेम रिजेक्ट, क्लेम कम]
      answer:
        en: Call 14447 with your policy number, ask for the reason and note the complaint number. If it is not settled, appeal in writing at the district agriculture office.
        hi: पॉलिसी नंबर के साथ 14447 पर फोन करें, कारण पूछें और शिकायत संख्या लिख लें। हल न हो तो ज़िला कृषि कार्यालय में लिखित अपील करें।
        ta: பாலிசி எண்ணுடன் 14447 ஐ அழைத்து, காரணம் கேட்டு, புகார் எண்ணைக் குறித்துக்கொள்ளுங்கள். தீராவிட்டால் மாவட்ட வேளாண் அலுவலகத்தில் எழுத்து மூலம் முறையிடுங்கள்.
    - code: claim_status
      kinds: [topic.status]
      name: {en: claim status, hi: क्लेम की स्थिति, ta: இழப்பீட்டு நிலை}
      aliases: [status, claim not received, not received, स्टेटस, नहीं मिला, नहीं आया, कब मिलेगा, nahi mila, nahi aaya, kab milega, வரவில்லை, கிடைக்கவில்லை, varala]
      answer:
        en: Check with your policy receipt number on the PMFBY website, or call 14447. Claims for low yield are paid without an application once the state has measured the area's harvest.
        hi: पॉलिसी की रसीद के नंबर से योजना की वेबसाइट पर देखें या 14447 पर फोन करें। कम उपज का क्लेम क्षेत्र की फसल कटाई के आंकड़े आने पर बिना आवेदन के मिलता है।
        ta: காப்பீட்டு ரசீது எண்ணுடன் திட்ட இணையதளத்தில் பாருங்கள் அல்லது 14447 எண்ணை அழையுங்கள். மகசூல் இழப்புக்கான தொகை, அரசு அந்தப் பகுதியின் அறுவடையை அளந்த பின் விண்ணப்பம் இல்லாமலே வரும்.
    - code: tenant
      attributes: [tenant]
      name: {en: insurance for tenants, hi: बटाईदार का बीमा, ta: குத்தகைதாரர் காப்பீடு}
      answer:
        en: Yes, tenants and sharecroppers can insure a notified crop. Bring the lease or a cultivation certificate from the village officer, with your own Aadhaar and passbook.
        hi: हाँ, ठेके या बटाई पर खेती करने वाले भी अधिसूचित फसल का बीमा करा सकते हैं। इकरारनामा या पटवारी का बुवाई प्रमाण, अपना आधार और पासबुक ले जाएं।
        ta: ஆம், குத்தகைதாரரும் அறிவிக்கப்பட்ட பயிருக்குக் காப்பீடு செய்யலாம். குத்தகை ஒப்பந்தம் அல்லது கிராம அலுவலரின் அடங்கல், உங்கள் ஆதார், வங்கிப் புத்தகம் கொண்டு செல்லுங்கள்.
  sources: [pmfby_guidelines, model_written]

- code: kisan_credit_card
  name: {en: Kisan Credit Card, hi: किसान क्रेडिट कार्ड, ta: கிசான் கடன் அட்டை}
  aliases: [kcc, kcc loan, credit card, crop loan, farm loan, agriculture loan, loan, केसीसी, क्रेडिट कार्ड, फसल ऋण, ऋण, लोन, कर्ज, कर्ज़, karj, karz, பயிர்க் கடன், பயிர் கடன், கடன், லோன், கிசான் கிரெடிட் கார்டு, payir kadan, kadan]
  benefit:
    en: The Kisan Credit Card gives crop loans of up to 3 lakh rupees at 7 percent, or 4 percent if you repay on time, with no security needed up to 2 lakh.
    hi: किसान क्रेडिट कार्ड पर 3 लाख रुपये तक का फसल ऋण 7 प्रतिशत पर, और समय पर चुकाने पर 4 प्रतिशत पर मिलता है, जिसमें 2 लाख तक कुछ गिरवी नहीं रखना पड़ता।
    ta: கிசான் கடன் அட்டையில் 3 லட்சம் ரூபாய் வரை 7 சதவீத வட்டியில், நேரத்தில் கட்டினால் 4 சதவீதத்தில், பயிர்க் கடன் கிடைக்கும்; 2 லட்சம் வரை அடமானம் தேவையில்லை.
  eligibility:
    en: Owners, tenants, sharecroppers, and livestock and fish farmers can apply.
    hi: ज़मीन के मालिक, किरायेदार, बटाईदार, पशुपालक और मछली पालक आवेदन कर सकते हैं।
    ta: நில உரிமையாளர், குத்தகைதாரர், கால்நடை, மீன் வளர்ப்போர் விண்ணப்பிக்கலாம்.
  application:
    en: Apply at a bank or cooperative society with your Aadhaar, land record, photograph and crop details.
    hi: आधार, खतौनी, फोटो और फसल के ब्योरे के साथ बैंक या सहकारी समिति में आवेदन करें।
    ta: ஆதார், சிட்டா, அடங்கல், புகைப்படத்துடன் வங்கி அல்லது கூட்டுறவுச் சங்கத்தில் விண்ணப்பியுங்கள்.
  contact:
    en: Ask your bank branch for the current limit, or call the Kisan Call Centre.
    hi: मौजूदा सीमा अपनी बैंक शाखा से पूछें या किसान कॉल सेंटर पर फोन करें।
    ta: தற்போதைய கடன் வரம்பை வங்கிக் கிளையில் கேளுங்கள் அல்லது கிசான் அழைப்பு மையத்தை அழையுங்கள்.
  phone: 1800-180-1551
  website: https://www.jansamarth.in
  questions:
    - code: loan_waiver
      name: {en: loan waiver, hi: कर्ज़ माफी, ta: கடன் தள்ளுபடி}
      aliases: [waiver, माफी, माफ, karj mafi, mafi, தள்ளுபடி, thallupadi]
      answer:
        en: Waivers are announced by each state, so ask your bank or society whether your name is on a list. Keep repaying until it is confirmed, or you lose the lower interest.
        hi: कर्ज़ माफी हर राज्य अलग से घोषित करता है, इसलिए बैंक या समिति से पूछें कि सूची में आपका नाम है या नहीं। पक्का होने तक किस्त भरते रहें, नहीं तो ब्याज की छूट चली जाएगी।
        ta: கடன் தள்ளுபடியை அந்தந்த மாநில அரசே அறிவிக்கும், எனவே பட்டியலில் உங்கள் பெயர் உள்ளதா என வங்கியில் கேளுங்கள். உறுதியாகும் வரை கடனைக் கட்டுங்கள், இல்லையென்றால் வட்டிச் சலுகை போய்விடும்.
    - code: tenant
      attributes: [tenant]
      name: {en: loans for tenants, hi: बटाईदार को ऋण, ta: குத்தகைதாரர் கடன்}
      answer:
        en: Tenants can get a crop loan with a lease or a cultivation certificate. Without the owner's papers, form a joint liability group with a few other farmers and apply at the bank or society.
        hi: ठेके वाले किसान को इकरारनामे या बुवाई प्रमाण पर फसल ऋण मिल सकता है। मालिक के कागज़ न हों तो कुछ किसानों के साथ संयुक्त देयता समूह बनाकर बैंक या समिति में आवेदन करें।
        ta: குத்தகை ஒப்பந்தம் அல்லது அடங்கல் இருந்தால் குத்தகைதாரருக்கும் பயிர்க் கடன் கிடைக்கும். உரிமையாளர் ஆவணம் இல்லையெனில் சிலருடன் கூட்டுப் பொறுப்புக் குழு அமைத்து வங்கியிலோ சங்கத்திலோ கேளுங்கள்.
    - code: renewal
      name: {en: renewing or closing the card, hi: कार्ड का नवीनीकरण या बंद करना, ta: 'அட்டையைப் புதுப்பித்தல், முடித்தல்'}
      answer:
        en: Your bank branch renews the card each year once the dues are paid, and can raise the limit. To close or move it, repay in full and take a no-dues certificate.
        hi: बकाया चुकाने पर बैंक शाखा हर साल कार्ड का नवीनीकरण करती है और सीमा बढ़ा सकती है। बंद कराने या बैंक बदलने के लिए पूरा चुकाकर नो-ड्यूज़ प्रमाण लें।
        ta: நிலுவையைக் கட்டினால் வங்கிக் கிளை ஆண்டுதோறும் புதுப்பிக்கும்; வரம்பையும் உயர்த்தலாம். முடிக்கவோ மாற்றவோ முழுதாகக் கட்டி நிலுவையில்லாச் சான்று வாங்குங்கள்.
    - code: overdue
      name: {en: an overdue loan, hi: बकाया ऋण, ta: தவணை தவறிய கடன்}
      answer:
        en: Late repayment loses the interest rebate, so talk to your branch before the due date. After a declared crop loss, the bank can give you more time or smaller instalments.
        hi: देर से चुकाने पर ब्याज की छूट नहीं मिलती, इसलिए तारीख से पहले शाखा में बात करें। फसल का नुकसान घोषित हुआ हो तो बैंक समय बढ़ा या किस्तें छोटी कर सकता है।
        ta: தாமதமானால் வட்டிச் சலுகை போய்விடும்; கெடுவுக்கு முன்பே கிளையில் பேசுங்கள். பயிர் இழப்பு அறிவிக்கப்பட்டிருந்தால் வங்கி அவகாசமோ சிறு தவணைகளோ தரலாம்.
  sources: [kcc_releases, model_written]

- code: farmer_pension
  name: {en: Kisan Maandhan pension, hi: किसान मानधन पेंशन, ta: கிசான் மான்தன் ஓய்வூதியம்}
  aliases: [pension, maandhan, mandhan, man dhan, pm kisan maandhan, pm kisan mandhan, pmkmy, पेंशन, मानधन, पीएम किसान मानधन, ஓய்வூதியம், ஓய்வூதியத் திட்டம், பென்ஷன்]
  benefit:
    en: Kisan Maandhan pays 3,000 rupees a month from age 60; until then you pay 55 to 200 rupees a month and the government adds as much.
    hi: किसान मानधन में 60 साल की उम्र से हर महीने 3,000 रुपये मिलते हैं; तब तक आप 55 से 200 रुपये महीना भरते हैं और उतना ही सरकार डालती है।
    ta: கிசான் மான்தன் திட்டத்தில் 60 வயது முதல் மாதம் 3,000 ரூபாய் கிடைக்கும்; அதுவரை நீங்கள் மாதம் 55 முதல் 200 ரூபாய் கட்ட, அரசும் அதே தொகையைச் சேர்க்கும்.
  eligibility:
    en: Farmers aged 18 to 40 with up to 2 hectares can join.
    hi: 18 से 40 साल के, 2 हेक्टेयर तक ज़मीन वाले किसान जुड़ सकते हैं।
    ta: 2 ஹெக்டேர் வரை நிலம் உள்ள, 18 முதல் 40 வயது விவசாயிகள் சேரலாம்.
  application:
    en: Enrol at a Common Service Centre with your Aadhaar and bank passbook.
    hi: आधार और बैंक पासबुक लेकर जन सेवा केंद्र पर नाम लिखवाएं।
    ta: ஆதார், வங்கிப் புத்தகத்துடன் பொது சேவை மையத்தில் சேருங்கள்.
  contact:
    en: Ask at your block agriculture office, or call the Kisan Call Centre.
    hi: ब्लॉक के कृषि कार्यालय में पूछें या किसान कॉल सेंटर पर फोन करें।
    ta: வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள் அல்லது கிசான் அழைப்பு மையத்தை அழையுங்கள்.
  phone: 1800-180-1551
  website: https://maandhan.in
  sources: [pm_kmy_features, model_written]
