- code: fungus
  kind: disease
  name: {en: fungal disease, hi: फफूंद रोग, ta: பூஞ்சை நோய்}
  aliases: [leaf rot, fungus, fungal, fungal attack, fungal infection, fungicide, mould, फफूंद, फफूंदी, फंगस, फफूंदनाशक, कवक, fafund, fafundi, phaphund, fangas, பூஞ்சை, பூஞ்சாணம், பூஞ்சாண நோய், பூசணம், poonjai, poonjanam, scab, स्कैब, koleroga, mahali, phytophthora, pythium, rhizoctonia]
  advice:
    en: Remove the diseased leaves, drain standing water and hold back urea. Use a fungicide only if it keeps spreading, and choose one whose label names your crop.
    hi: रोगी पत्तियां हटाएं, खड़ा पानी निकालें और यूरिया रोक दें। रोग फैलता रहे तभी फफूंदनाशक डालें, और वही लें जिसके लेबल पर आपकी फसल लिखी हो।
    ta: நோயுற்ற இலைகளை அகற்றி, தேங்கிய நீரை வடித்து, யூரியாவை நிறுத்துங்கள். நோய் தொடர்ந்து பரவினால் மட்டும், லேபிளில் உங்கள் பயிர் உள்ள பூஞ்சாணக்கொல்லியைத் தெளியுங்கள்.
  sources: [model_written]

- code: bacteria
  kind: disease
  name: {en: bacterial disease, hi: जीवाणु रोग, ta: பாக்டீரியா நோய்}
  aliases: [bacteria, bacterial, जीवाणु, बैक्टीरिया, jivanu, பாக்டீரியா]
  advice:
    en: Stop urea, stay out of the wet crop and do not let its water run to other fields. Ordinary fungicides do not help; a copper spray labelled for the crop slows it.
    hi: यूरिया रोकें, गीली फसल में न घुसें और इस खेत का पानी दूसरे खेत में न जाने दें। आम फफूंदनाशक काम नहीं करते; फसल के लिए मान्य कॉपर की दवा इसे धीमा करती है।
    ta: யூரியாவை நிறுத்தி, ஈரமான பயிரில் வேலை செய்யாமல், இந்த வயல் நீர் அடுத்த வயலுக்குப் போகாமல் பாருங்கள். சாதாரண பூஞ்சாணக்கொல்லி பலன் தராது; பயிருக்கு உரிய காப்பர் மருந்து பரவலைக் குறைக்கும்.
  sources: [model_written]

- code: virus
  kind: disease
  name: {en: virus disease, hi: वायरस रोग, ta: வைரஸ் நோய்}
  aliases: [virus, viral, viral disease, वायरस, विषाणु, vishanu, வைரஸ், நச்சுயிரி]
  advice:
    en: No spray cures a virus, so pull out and bury the sick plants early. Protect the rest from sap-sucking insects with yellow sticky traps and neem.
    hi: वायरस किसी दवा से ठीक नहीं होता, इसलिए रोगी पौधे जल्दी उखाड़कर दबा दें। बाकी फसल को पीले चिपचिपे ट्रैप और नीम से रस चूसने वाले कीटों से बचाएं।
    ta: வைரஸை எந்த மருந்தும் குணமாக்காது, எனவே நோயுற்ற செடிகளை உடனே பிடுங்கிப் புதையுங்கள். மஞ்சள் ஒட்டுப்பொறி, வேம்பு மருந்து மூலம் சாறு உறிஞ்சும் பூச்சிகளைத் தடுங்கள்.
  sources: [model_written]

- code: sucking_pest
  kind: pest
  name: {en: sucking pests, hi: रस चूसने वाले कीट, ta: சாறு உறிஞ்சும் பூச்சிகள்}
  aliases: [sucking pest, sucking insect, sucking insects, sap sucking, suking pest, रस चूसक, रसचूसक, चूसक कीट, रस चूसने, मच्छर, ras chusak, ras chusne, chusak keet, machhar, சாறு உறிஞ்சும், saaru urinjum, saru urinjum poochi]
  advice:
    en: Spray 75 ml of neem oil in each 15 litre tank with a little soap, under the leaves, and hang ten sticky traps an acre. If they keep increasing, use an insecticide labelled for that pest and crop.
    hi: 15 लीटर की टंकी में 75 मिली नीम का तेल और थोड़ा साबुन मिलाकर पत्तियों के नीचे छिड़कें और एक एकड़ में दस चिपचिपे ट्रैप लगाएं। कीट बढ़ते रहें तो वही कीटनाशक लें जिसके लेबल पर वह कीट और फसल हो।
    ta: 15 லிட்டர் டேங்குக்கு 75 மில்லி வேப்பெண்ணெயைச் சிறிது சோப்புடன் கலந்து இலையின் அடியில் தெளித்து, ஏக்கருக்குப் பத்து ஒட்டுப்பொறி வையுங்கள். தொடர்ந்து பெருகினால், அந்தப் பூச்சிக்கும் பயிருக்கும் உரிய மருந்தைப் பயன்படுத்துங்கள்.
  sources: [model_written]

- code: caterpillar
  kind: pest
  name: {en: caterpillars, hi: इल्ली, ta: புழுக்கள்}
  aliases: [caterpillar, catterpillar, caterpiller, larva, larvae, worm, worms, इल्लियां, सुंडी, सूंडी, लट, illi, elli, illiyan, sundi, soondi, புழு, puzhu, pulu, lat, hari lat, gidar, pillu, पिल्लू]
  advice:
    en: Pick off the eggs and caterpillars, and while they are small spray 75 ml of neem oil in each 15 litre tank with a little soap. Set up five pheromone traps and twenty bird perches an acre.
    hi: अंडे और इल्लियां चुनकर नष्ट करें और इल्लियां छोटी हों तभी 15 लीटर की टंकी में 75 मिली नीम का तेल और थोड़ा साबुन मिलाकर छिड़कें। एक एकड़ में पांच फेरोमोन ट्रैप और चिड़ियों के लिए बीस खूंटियां लगाएं।
    ta: முட்டைகளையும் புழுக்களையும் பொறுக்கி அழித்து, புழு சிறிதாக இருக்கும்போதே 15 லிட்டர் டேங்குக்கு 75 மில்லி வேப்பெண்ணெயைச் சிறிது சோப்புடன் தெளியுங்கள். ஏக்கருக்கு ஐந்து இனக்கவர்ச்சிப் பொறியும் இருபது பறவை தாங்கியும் வையுங்கள்.
  sources: [model_written]

- code: borer
  kind: pest
  name: {en: borers, hi: छेदक कीट, ta: துளைப்பான்கள்}
  aliases: [borer, borrer, छेदक, बेधक, chedak, chhedak, bedhak, துளைப்பான், thulaippan]
  advice:
    en: Cut out and destroy the bored shoots and fruit, and set up five pheromone traps an acre. A spray works only before the young larvae go inside.
    hi: छेद वाली टहनियां और फल काटकर नष्ट करें और प्रति एकड़ पांच फेरोमोन ट्रैप लगाएं। दवा तभी असर करती है जब छोटी सुंडी अंदर न घुसी हो।
    ta: துளைபட்ட குருத்துகளையும் காய்களையும் வெட்டி அழித்து, ஏக்கருக்கு ஐந்து இனக்கவர்ச்சிப் பொறி வையுங்கள். இளம் புழு உள்ளே நுழையும் முன் தெளித்தால்தான் மருந்து வேலை செய்யும்.
  sources: [model_written]

- code: mite
  kind: pest
  name: {en: mites, hi: मकड़ी, ta: சிலந்திப் பேன்}
  aliases: [mite, माइट, makdi, makadi, சிலந்தி, silanthi]
  advice:
    en: Spray 75 ml of neem oil in each 15 litre tank with a little soap, under the leaves, and do not let the crop go dry. Most insecticides make mites worse, so use only a product labelled for mites.
    hi: 15 लीटर की टंकी में 75 मिली नीम का तेल और थोड़ा साबुन मिलाकर पत्तियों के नीचे छिड़कें और फसल सूखने न दें। ज़्यादातर कीटनाशकों से मकड़ी बढ़ती है, इसलिए मकड़ी की ही दवा लें।
    ta: 15 லிட்டர் டேங்குக்கு 75 மில்லி வேப்பெண்ணெயைச் சிறிது சோப்புடன் இலையின் அடியில் தெளித்து, பயிரைக் காய விடாதீர்கள். பல பூச்சிக்கொல்லிகள் சிலந்தியைப் பெருக்கும் என்பதால், சிலந்திக்கான மருந்தை மட்டும் பயன்படுத்துங்கள்.
  sources: [model_written]

- code: soil_pest
  kind: pest
  name: {en: soil pests, hi: मिट्टी के कीट, ta: மண் பூச்சிகள்}
  aliases: [soil pest, soil insects, भूमिगत कीट, जमीन के कीड़े, mitti ke keede, மண் பூச்சி, mann poochi]
  advice:
    en: Mix 100 kg of neem cake an acre into moist soil near the roots. Use only well-rotted manure, clear old stubble and plough deep in summer.
    hi: जड़ों के पास नम मिट्टी में प्रति एकड़ 100 किलो नीम की खली मिलाएं। सड़ी हुई खाद ही डालें, पुराने ठूंठ हटाएं और गर्मी में गहरी जुताई करें।
    ta: வேர்ப் பகுதி ஈர மண்ணில் ஏக்கருக்கு 100 கிலோ வேப்பம் புண்ணாக்கு இடுங்கள். மக்கிய எருவை மட்டும் இட்டு, பழைய தாள்களை அகற்றி, கோடையில் ஆழமாக உழுங்கள்.
  sources: [model_written]

- code: beetle
  kind: pest
  name: {en: beetles and other chewing insects, hi: भृंग और कुतरने वाले कीट, ta: வண்டுகளும் கடிக்கும் பூச்சிகளும்}
  aliases: [भृंग, வண்டுகள், beetle, beetles, weevil, बीटल, गुबरैला, bhring, வண்டு, vandu]
  advice:
    en: Collect the beetles early in the morning, and spray 75 ml of neem oil in each 15 litre tank with a little soap. Clear the waste in which they breed.
    hi: सुबह जल्दी भृंग पकड़कर नष्ट करें और 15 लीटर की टंकी में 75 मिली नीम का तेल और थोड़ा साबुन मिलाकर छिड़कें। जिस कचरे में वे पनपते हैं उसे हटा दें।
    ta: அதிகாலையில் வண்டுகளைப் பிடித்து அழித்து, 15 லிட்டர் டேங்குக்கு 75 மில்லி வேப்பெண்ணெயைச் சிறிது சோப்புடன் தெளியுங்கள். அவை பெருகும் குப்பைகளை அகற்றுங்கள்.
  sources: [model_written]

- code: fly
  kind: pest
  name: {en: flies and maggots, hi: मक्खी, ta: ஈக்கள்}
  aliases: [flies, maggot, मक्खियां, makkhi, makhi, ஈ தாக்குதல், ee thakkuthal]
  advice:
    en: Collect the damaged shoots, leaves or fruit and bury them deep. Traps catch the adults, while sprays seldom reach the maggots inside.
    hi: खराब कोंपल, पत्तियां या फल इकट्ठा करके गहरे दबा दें। मक्खी ट्रैप से पकड़ें, क्योंकि दवा अंदर के कीड़े तक कम ही पहुंचती है।
    ta: சேதமான குருத்து, இலை, காய்களைச் சேகரித்து ஆழமாகப் புதையுங்கள். உள்ளே இருக்கும் புழுவை மருந்து எட்டாது, எனவே ஈக்களைப் பொறி வைத்துப் பிடியுங்கள்.
  sources: [model_written]

- code: animal
  kind: pest
  name: {en: animals and birds, hi: जानवर और पक्षी, ta: விலங்குகளும் பறவைகளும்}
  aliases: [animal damage, जानवरों से नुकसान, janwar se nuksan, விலங்கு சேதம்]
  advice:
    en: Keep the bunds clean, fence the side they come from and move the scaring devices every few days. Act together with your neighbours, and never use live mains wire.
    hi: मेड़ साफ रखें, आने वाली तरफ बाड़ लगाएं और डराने के साधन हर कुछ दिन में बदलें। पड़ोसियों के साथ मिलकर उपाय करें और बिजली का खुला तार कभी न लगाएं।
    ta: வரப்பைச் சுத்தமாக வைத்து, அவை வரும் பக்கம் வேலி அமைத்து, விரட்டும் சாதனங்களை அடிக்கடி இடம் மாற்றுங்கள். அக்கம்பக்கத்தாருடன் சேர்ந்து செய்யுங்கள்; நேரடி மின்கம்பியை ஒருபோதும் பயன்படுத்தாதீர்கள்.
  sources: [model_written]

- code: deficiency
  kind: deficiency
  name: {en: nutrient deficiency, hi: पोषक तत्व की कमी, ta: சத்துக் குறைபாடு}
  aliases: [deficiency, micronutrient deficiency, nutritional deficiency, पोषक तत्वों की कमी, तत्व की कमी, poshak tatva ki kami, சத்து குறைபாடு, சத்து பற்றாக்குறை, நுண்ணூட்டக் குறைபாடு, sathu kuraipadu]
  advice:
    en: If old leaves change first, suspect nitrogen, potash or magnesium; if new leaves do, suspect zinc, iron or sulphur. Have the soil tested before you buy a mixture.
    hi: पुरानी पत्तियां पहले बदलें तो नाइट्रोजन, पोटाश या मैग्नीशियम की, और नई पत्तियां बदलें तो जिंक, लोहे या गंधक की कमी हो सकती है। कोई मिश्रण खरीदने से पहले मिट्टी की जांच कराएं।
    ta: முதிர்ந்த இலை முதலில் நிறம் மாறினால் தழைச்சத்து, சாம்பல் சத்து அல்லது மெக்னீசியம்; இளம் இலை மாறினால் துத்தநாகம், இரும்பு அல்லது கந்தகம் குறைவாக இருக்கலாம். கலவை உரம் வாங்கும் முன் மண் பரிசோதனை செய்யுங்கள்.
  sources: [model_written]

- code: disorder
  kind: disorder
  name: {en: weather or water stress, hi: मौसम या पानी का असर, ta: வானிலை அல்லது நீர் பாதிப்பு}
  aliases: [physiological disorder, दैहिक विकार, வினையியல் கோளாறு]
  advice:
    en: Keep the soil evenly moist and let extra water drain away. No pest is involved, so a pesticide will not help.
    hi: मिट्टी में एक जैसी नमी रखें और फालतू पानी निकल जाने दें। यह कीट या रोग नहीं है, इसलिए कीटनाशक से फायदा नहीं होगा।
    ta: மண்ணில் சீரான ஈரம் வைத்து, அதிக நீரை வடிய விடுங்கள். இது பூச்சியோ நோயோ அல்ல, எனவே பூச்சிக்கொல்லி பலன் தராது.
  sources: [model_written]
