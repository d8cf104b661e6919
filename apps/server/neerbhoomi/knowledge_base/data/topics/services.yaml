# Whom to ask. Local phone numbers change too often to be listed.
- code: krishi_vigyan_kendra
  category: other
  name: {en: Krishi Vigyan Kendra, hi: कृषि विज्ञान केंद्र, ta: வேளாண் அறிவியல் நிலையம்}
  aliases: [kvk, k v k, vigyan kendra, केवीके, கேவிகே]
  facts:
    - text:
        en: Nearly every district has a Krishi Vigyan Kendra for advice, training, seed and soil tests. For your district's number, call the Kisan Call Centre free on 1800-180-1551.
        hi: लगभग हर ज़िले में सलाह, प्रशिक्षण, बीज और मिट्टी जांच के लिए कृषि विज्ञान केंद्र है। अपने ज़िले का नंबर किसान कॉल सेंटर के मुफ्त नंबर 1800-180-1551 से लें।
        ta: ஆலோசனை, பயிற்சி, விதை, மண் பரிசோதனைக்கு அநேகமாக எல்லா மாவட்டத்திலும் வேளாண் அறிவியல் நிலையம் உள்ளது. அதன் எண்ணைக் கிசான் அழைப்பு மையத்தின் இலவச எண் 1800-180-1551 இல் கேளுங்கள்.
      phone: 1800-180-1551
      sources: [model_written]

- code: agriculture_office
  category: other
  name: {en: the agriculture office, hi: कृषि कार्यालय, ta: வேளாண் அலுவலகம்}
  aliases: [agriculture department, agricultural department, agri department, agriculture dept, agriculture office, agriculture officer, agricultural officer, department of agriculture, director of agriculture, horticulture department, horticulture officer, horticulture office, agricultural engineering, krishi vibhag, krishi adhikari, krishi bhawan, udyan vibhag, कृषि विभाग, कृषि अधिकारी, उद्यान विभाग, வேளாண் துறை, வேளாண்மை துறை, விவசாய துறை, தோட்டக்கலை துறை, தோட்டகலை துறை, வேளாண் அலுவலர்]
  facts:
    - text:
        en: The agriculture and horticulture officers sit at your block or district headquarters. I do not have local numbers, but the Kisan Call Centre gives them free on 1800-180-1551.
        hi: कृषि और उद्यान अधिकारी आपके ब्लॉक या ज़िला मुख्यालय पर बैठते हैं। स्थानीय नंबर मेरे पास नहीं हैं, पर किसान कॉल सेंटर के मुफ्त नंबर 1800-180-1551 से मिल जाएंगे।
        ta: வேளாண், தோட்டக்கலை அலுவலர்கள் வட்டார அல்லது மாவட்டத் தலைமையிடத்தில் இருப்பார்கள். உள்ளூர் எண்கள் என்னிடம் இல்லை; கிசான் அழைப்பு மையத்தின் இலவச எண் 1800-180-1551 இல் கிடைக்கும்.
      phone: 1800-180-1551
      sources: [model_written]

- code: research_centres
  category: other
  name: {en: universities and research centres, hi: विश्वविद्यालय और शोध केंद्र, ta: பல்கலைக்கழகங்களும் ஆராய்ச்சி நிலையங்களும்}
  aliases: [university, research station, research centre, research center, research institute, agricultural college, tnau, pau, hau, aau, jau, iari, विश्वविद्यालय, பல்கலைக்கழகம், ஆராய்ச்சி நிலையம்]
  facts:
    - text:
        en: I do not have the numbers of universities or research stations. Their websites list them, or call the Kisan Call Centre free on 1800-180-1551.
        hi: विश्वविद्यालयों और शोध केंद्रों के नंबर मेरे पास नहीं हैं। ये उनकी वेबसाइट पर, या किसान कॉल सेंटर के मुफ्त नंबर 1800-180-1551 से मिलेंगे।
        ta: பல்கலைக்கழக, ஆராய்ச்சி நிலைய எண்கள் என்னிடம் இல்லை. அவற்றின் இணையதளத்தில் பாருங்கள், அல்லது கிசான் அழைப்பு மையத்தின் இலவச எண் 1800-180-1551 இல் கேளுங்கள்.
      phone: 1800-180-1551
      sources: [model_written]

- code: call_centre
  category: other
  name: {en: the Kisan Call Centre, hi: किसान कॉल सेंटर, ta: கிசான் அழைப்பு மையம்}
  aliases: [kisan call centre, kisan call center, call centre, call center, கால் சென்டர்]
  facts:
    - text:
        en: The Kisan Call Centre answers farming questions free, in your language, on 1800-180-1551. It is open every day from 6 in the morning to 10 at night.
        hi: किसान कॉल सेंटर 1800-180-1551 पर आपकी भाषा में खेती के सवालों का मुफ्त जवाब देता है। यह रोज़ सुबह 6 से रात 10 बजे तक चलता है।
        ta: கிசான் அழைப்பு மையம் 1800-180-1551 என்ற எண்ணில் உங்கள் மொழியில் இலவசமாகப் பதில் தரும். தினமும் காலை 6 முதல் இரவு 10 மணி வரை இயங்கும்.
      phone: 1800-180-1551
      sources: [model_written]

- code: farmer_training
  category: other
  name: {en: farmer training, hi: किसान प्रशिक्षण, ta: விவசாயப் பயிற்சி}
  aliases: [training, traning, exposure visit, prashikshan, प्रशिक्षण, ट्रेनिंग, பயிற்சி]
  facts:
    - text:
        en: Your district's Krishi Vigyan Kendra runs short, mostly free courses on crops, mushrooms, bees, livestock and processing. Give your name there or at the block agriculture office.
        hi: ज़िले का कृषि विज्ञान केंद्र फसल, मशरूम, मधुमक्खी, पशुपालन और प्रसंस्करण के छोटे, ज़्यादातर मुफ्त प्रशिक्षण देता है। वहां या ब्लॉक के कृषि कार्यालय में नाम लिखवाएं।
        ta: மாவட்ட வேளாண் அறிவியல் நிலையம் பயிர், காளான், தேனீ, கால்நடை, மதிப்புக்கூட்டல் பயிற்சிகளைப் பெரும்பாலும் இலவசமாக நடத்துகிறது. அங்கே அல்லது வட்டார வேளாண் அலுவலகத்தில் பெயர் பதியுங்கள்.
      sources: [model_written]

- code: farmer_fair
  category: other
  name: {en: farmers' fairs, hi: किसान मेला, ta: உழவர் திருவிழா}
  aliases: [kisan mela, krishi mela, agri expo, agriculture fair, farmer fair, कृषि मेला, வேளாண் கண்காட்சி]
  facts:
    - text:
        en: Agricultural universities usually hold a kisan mela before each season, in the north in March and September. I do not have this year's dates, so ask your Krishi Vigyan Kendra.
        hi: कृषि विश्वविद्यालय आम तौर पर हर मौसम से पहले किसान मेला लगाते हैं; उत्तर भारत में मार्च और सितंबर में। इस साल की तारीखें मेरे पास नहीं हैं, कृषि विज्ञान केंद्र से पूछें।
        ta: வேளாண் பல்கலைக்கழகங்கள் ஒவ்வொரு பருவத்துக்கு முன்பும் உழவர் திருவிழா நடத்தும்; வடக்கில் மார்ச், செப்டம்பரில். இந்த ஆண்டுத் தேதிகள் என்னிடம் இல்லை; வேளாண் அறிவியல் நிலையத்தில் கேளுங்கள்.
      sources: [model_written]

- code: beekeeping
  category: other
  name: {en: beekeeping, hi: मधुमक्खी पालन, ta: தேனீ வளர்ப்பு}
  aliases: [bee keeping, apiculture, honey bee rearing, madhumakhi palan, madhumakkhi palan]
  facts:
    - text:
        en: Take a beekeeping course at your Krishi Vigyan Kendra, then start with a few boxes near flowering crops. The horticulture office handles subsidies for boxes and colonies.
        hi: पहले कृषि विज्ञान केंद्र से मधुमक्खी पालन का प्रशिक्षण लें, फिर फूल वाली फसलों के पास कुछ बक्सों से शुरू करें। बक्सों पर अनुदान उद्यान विभाग देता है।
        ta: வேளாண் அறிவியல் நிலையத்தில் தேனீ வளர்ப்புப் பயிற்சி பெற்று, பூக்கும் பயிர்களுக்கு அருகே சில பெட்டிகளுடன் தொடங்குங்கள். பெட்டிக்கான மானியத்துக்குத் தோட்டக்கலைத் துறையை அணுகுங்கள்.
      sources: [model_written]

- code: power_supply
  category: other
  name: {en: farm power supply, hi: खेती की बिजली, ta: விவசாய மின்சாரம்}
  aliases: [electricity department, electricity board, electricity complaint, electricity connection, electric connection, power connection, bijli connection, bijli vibhag, बिजली कनेक्शन, बिजली विभाग, बिजली की शिकायत, மின் இணைப்பு, மின் வாரியம், இலவச மின்சாரம்]
  facts:
    - text:
        en: For a power fault or complaint, call 1912, which works in most states. For a new farm connection, apply at the electricity office with your land record and Aadhaar.
        hi: बिजली की खराबी या शिकायत के लिए 1912 पर फोन करें; यह ज़्यादातर राज्यों में चलता है। नए कृषि कनेक्शन के लिए खतौनी और आधार लेकर बिजली दफ्तर में आवेदन करें।
        ta: மின் தடை அல்லது புகாருக்கு, பெரும்பாலான மாநிலங்களில் இயங்கும் 1912 எண்ணை அழையுங்கள். புதிய விவசாய இணைப்புக்குப் பட்டா, ஆதாருடன் மின் அலுவலகத்தில் விண்ணப்பியுங்கள்.
      phone: '1912'
      sources: [model_written]

- code: veterinary_services
  category: other
  name: {en: veterinary services, hi: पशु चिकित्सा सेवा, ta: கால்நடை மருத்துவச் சேவை}
  aliases: [animal husbandry, veterinary, pashupalan, pashu palan, पशुपालन, पशु डॉक्टर, கால்நடை மருத்துவர், கால்நடை துறை]
  facts:
    - text:
        en: For animals, go to the nearest government veterinary hospital, or call 1962, the mobile veterinary service in most states.
        hi: पशुओं के लिए पास के सरकारी पशु अस्पताल जाएं, या 1962 पर फोन करें; ज़्यादातर राज्यों में यह पशु एंबुलेंस का नंबर है।
        ta: கால்நடைகளுக்கு அருகிலுள்ள அரசு கால்நடை மருத்துவமனைக்குச் செல்லுங்கள், அல்லது பெரும்பாலான மாநிலங்களில் இயங்கும் நடமாடும் சேவை எண் 1962 ஐ அழையுங்கள்.
      phone: '1962'
      sources: [model_written]

- code: bad_inputs
  category: other
  name: {en: fake seed or fertilizer, hi: नकली बीज या खाद, ta: போலி விதை அல்லது உரம்}
  aliases: [fake seed, spurious seed, fake fertilizer, fake pesticide, nakli beej, nakli khad, nakli dawa, नकली बीज, नकली खाद, नकली दवा, போலி விதை, போலி உரம்]
  facts:
    - text:
        en: Complain in writing to the block agriculture officer at once, with the bill, the packet and photographs, and ask for a field inspection. Its report supports a consumer court claim.
        hi: बिल, पैकेट और फोटो के साथ तुरंत ब्लॉक के कृषि अधिकारी को लिखित शिकायत दें और खेत की जांच मांगें। उस रिपोर्ट से उपभोक्ता अदालत में दावा हो सकता है।
        ta: ரசீது, பாக்கெட், புகைப்படங்களுடன் உடனே வட்டார வேளாண் அலுவலரிடம் எழுத்துப் புகார் தந்து, வயல் ஆய்வு கோருங்கள். அந்த அறிக்கை நுகர்வோர் நீதிமன்ற வழக்குக்கு உதவும்.
      sources: [model_written]

- code: land_records
  category: other
  name: {en: land records, hi: ज़मीन के कागज़, ta: நில ஆவணங்கள்}
  aliases: [khatauni, khasra, jamabandi, bhulekh, खतौनी, खसरा, जमाबंदी, भूलेख, சிட்டா, அடங்கல்]
  facts:
    - text:
        en: Get a copy of your land record from your state's land records website or a Common Service Centre. For corrections, go to the village revenue officer or the tehsil.
        hi: ज़मीन के कागज़ की नकल राज्य की भूलेख वेबसाइट या जन सेवा केंद्र से लें। सुधार के लिए पटवारी या तहसील जाएं।
        ta: பட்டா, சிட்டா நகலை மாநில நில ஆவண இணையதளம் அல்லது இ-சேவை மையத்தில் பெறலாம். அடங்கலுக்கும் திருத்தத்துக்கும் கிராம நிர்வாக அலுவலரை அணுகுங்கள்.
      sources: [model_written]

- code: farm_power_connection
  category: scheme
  name: {en: farm power connection, hi: खेती का बिजली कनेक्शन, ta: விவசாய மின் இணைப்பு}
  aliases: [tatkal, தட்கல்]
  facts:
    - text:
        en: Apply at your electricity section office or its website, with your land record, well certificate and Aadhaar. Free connections go by seniority; a tatkal scheme, when open, is quicker but you pay for the line.
        hi: बिजली दफ़्तर या उसकी वेबसाइट पर ज़मीन के कागज़, कुएं के प्रमाण और आधार के साथ आवेदन करें। मुफ़्त कनेक्शन नंबर से मिलता है; तत्काल योजना खुली हो तो जल्दी मिलता है, पर लाइन का खर्च आपका।
        ta: மின்வாரியப் பிரிவு அலுவலகத்திலோ இணையதளத்திலோ நில ஆவணம், கிணற்றுச் சான்று, ஆதாருடன் விண்ணப்பியுங்கள். இலவச இணைப்பு பதிவு மூப்புப்படி; தட்கல் திறந்திருந்தால் விரைவு, ஆனால் செலவு உங்களுடையது.
      sources: [model_written]

- code: farmer_accident_cover
  category: scheme
  name: {en: accident cover, hi: दुर्घटना बीमा, ta: விபத்துக் காப்பீடு}
  facts:
    - text:
        en: Pradhan Mantri Suraksha Bima Yojana, from your bank, covers accidental death or disability for up to 2 lakh rupees. Many states also pay for farm accidents; ask at the tehsil office soon.
        hi: बैंक से मिलने वाली प्रधानमंत्री सुरक्षा बीमा योजना दुर्घटना में मृत्यु या अपंगता पर 2 लाख रुपये तक देती है। कई राज्य खेती की दुर्घटना पर अलग मदद देते हैं; तहसील में जल्दी पूछें।
        ta: வங்கி வழங்கும் பிரதமர் சுரக்ஷா பீமா திட்டம் விபத்து மரணம், ஊனத்துக்கு 2 லட்சம் ரூபாய் வரை தரும். பல மாநிலங்கள் தனி உதவியும் தருகின்றன; வட்டாட்சியர் அலுவலகத்தில் கேளுங்கள்.
      sources: [model_written]

- code: dealer_licence
  category: scheme
  name: {en: dealer's licence, hi: दुकान का लाइसेंस, ta: விற்பனை உரிமம்}
  facts:
    - text:
        en: The district agriculture office licenses shops for seed, fertilizer and pesticide. The last two need a degree or diploma in agriculture or chemistry, or the input dealers' course.
        hi: बीज, खाद और दवा की दुकान का लाइसेंस ज़िला कृषि कार्यालय देता है। खाद और दवा के लिए कृषि या रसायन की डिग्री, डिप्लोमा या विक्रेता कोर्स चाहिए।
        ta: விதை, உரம், மருந்துக் கடை உரிமத்தை மாவட்ட வேளாண் அலுவலகம் தரும். உரம், மருந்துக்கு வேளாண்மை அல்லது வேதியியல் பட்டம், பட்டயம் அல்லது விற்பனையாளர் பயிற்சி தேவை.
      sources: [model_written]

- code: sms_service
  category: other
  name: {en: advisory text messages, hi: मैसेज सेवा, ta: குறுஞ்செய்தி சேவை}
  aliases: [mkisan]
  facts:
    - text:
        en: To start or stop the government's free price and weather messages, call the Kisan Call Centre on 1800-180-1551 from that phone.
        hi: सरकार के मुफ़्त भाव और मौसम वाले मैसेज चालू या बंद कराने के लिए उसी फ़ोन से किसान कॉल सेंटर 1800-180-1551 पर फ़ोन करें।
        ta: அரசின் இலவச விலை, வானிலைக் குறுஞ்செய்தியைத் தொடங்கவோ நிறுத்தவோ அதே கைபேசியிலிருந்து கிசான் அழைப்பு மையம் 1800-180-1551 எண்ணை அழையுங்கள்.
      sources: [model_written]

- code: land_units
  category: other
  name: {en: land units, hi: ज़मीन के नाप, ta: நில அளவுகள்}
  facts:
    - text:
        en: An acre is 8 kanals, 40 gunthas or 100 cents, and a hectare is about two and a half acres. A bigha differs from place to place, so set yours in Settings.
        hi: एक एकड़ में 8 कनाल, 40 गुंठा या 100 सेंट होते हैं, और हेक्टेयर करीब ढाई एकड़ का। बीघा हर जगह अलग होता है, इसलिए अपना बीघा सेटिंग में भरें।
        ta: ஒரு ஏக்கர் என்பது 100 சென்ட், 40 குண்டா அல்லது 8 கனால்; ஒரு ஹெக்டேர் சுமார் இரண்டரை ஏக்கர். பிகா ஊருக்கு ஊர் மாறும்; அமைப்பில் அதைப் பதியுங்கள்.
      sources: [model_written]

- code: selling_produce
  category: price
  name: {en: selling produce, hi: उपज बेचना, ta: விளைபொருள் விற்பனை}
  facts:
    - text:
        en: Clean, dry and grade the produce, and compare the regulated mandi, e-NAM, a government centre and a producer company. Watch the weighing, and take a sale slip that shows every deduction.
        hi: उपज साफ़ करके सुखाएं और छांटें, फिर मंडी, ई-नाम, सरकारी केंद्र और किसान कंपनी के भाव मिलाएं। तौल अपने सामने कराएं और हर कटौती लिखी पर्ची लें।
        ta: விளைபொருளைச் சுத்தம் செய்து உலர்த்தித் தரம் பிரித்து, ஒழுங்குமுறை விற்பனைக்கூடம், இ-நாம், அரசு மையம், உழவர் நிறுவன விலைகளை ஒப்பிடுங்கள். எடையைக் கவனித்து, பிடித்தம் எழுதிய ரசீது வாங்குங்கள்.
      sources: [model_written]
