- code: pheromone_traps
  text:
    en: Set up about five pheromone traps an acre for this pest.
    hi: इस कीट के लिए प्रति एकड़ करीब पांच फेरोमोन ट्रैप लगाएं।
    ta: இந்தப் பூச்சிக்கான இனக்கவர்ச்சிப் பொறியை ஏக்கருக்கு ஐந்து வையுங்கள்.
- code: yellow_traps
  text:
    en: Hang about ten yellow sticky traps an acre just above the crop.
    hi: फसल से थोड़ा ऊपर प्रति एकड़ करीब दस पीले चिपचिपे ट्रैप लगाएं।
    ta: பயிருக்குச் சற்று மேலே ஏக்கருக்குப் பத்து மஞ்சள் ஒட்டுப்பொறி வையுங்கள்.
- code: blue_traps
  text:
    en: Hang about twenty blue sticky traps an acre and do not let the crop go dry.
    hi: प्रति एकड़ करीब बीस नीले चिपचिपे ट्रैप लगाएं और फसल को सूखने न दें।
    ta: ஏக்கருக்கு இருபது நீல ஒட்டுப்பொறி வைத்து, பயிரைக் காயவிடாமல் பாருங்கள்.
- code: light_trap
  text:
    en: Run one light trap an acre for the first hours after dusk.
    hi: शाम ढलने के बाद कुछ घंटे प्रति एकड़ एक लाइट ट्रैप जलाएं।
    ta: இருட்டிய பின் சில மணி நேரம் ஏக்கருக்கு ஒரு விளக்குப் பொறி வையுங்கள்.
- code: bird_perches
  text:
    en: Put up about twenty T-shaped bird perches an acre.
    hi: चिड़ियों के बैठने के लिए प्रति एकड़ करीब बीस टी आकार की खूंटियां लगाएं।
    ta: ஏக்கருக்கு இருபது பறவைத் தாங்கிகள் நடுங்கள்.
- code: trichogramma
  text:
    en: Tie Trichogramma cards with 20,000 eggs an acre every 10 days, but not within a week of a spray.
    hi: हर 10 दिन पर प्रति एकड़ 20,000 अंडों वाले ट्राइकोग्रामा कार्ड लगाएं, पर छिड़काव के एक हफ्ते के भीतर नहीं।
    ta: ஏக்கருக்கு 20,000 முட்டைகள் கொண்ட டிரைக்கோகிரம்மா அட்டைகளை 10 நாட்களுக்கு ஒரு முறை கட்டுங்கள்; மருந்து தெளித்த ஒரு வாரத்துக்குள் வேண்டாம்.
- code: handpick_larvae
  text:
    en: Pick off and destroy the egg masses and caterpillars.
    hi: अंडों के गुच्छे और इल्लियां हाथ से चुनकर नष्ट करें।
    ta: முட்டைக் குவியல்களையும் புழுக்களையும் கையால் பொறுக்கி அழியுங்கள்.
- code: handpick_adults
  text:
    en: Knock the insects into soapy water early in the morning, when they are slow.
    hi: सुबह जल्दी, जब कीड़े सुस्त हों, उन्हें साबुन के पानी में झाड़ दें।
    ta: பூச்சிகள் மந்தமாக இருக்கும் அதிகாலையில் அவற்றைச் சோப்பு நீரில் தட்டி அழியுங்கள்.
- code: remove_dead_hearts
  text:
    en: Cut out the dead shoots at their base and destroy them with the larva inside.
    hi: सूखी गोभ को नीचे से काटकर अंदर की सुंडी समेत नष्ट करें।
    ta: காய்ந்த குருத்துகளை அடியோடு வெட்டி, உள்ளே உள்ள புழுவுடன் அழியுங்கள்.
- code: remove_infested_parts
  text:
    en: Cut off and bury the infested shoots and leaves as soon as you see them.
    hi: कीट लगी टहनियां और पत्तियां दिखते ही काटकर दबा दें।
    ta: பூச்சி தாக்கிய குருத்துகளையும் இலைகளையும் கண்டவுடன் வெட்டிப் புதையுங்கள்.
- code: remove_damaged_fruit
  text:
    en: Collect the damaged and fallen fruit and bury it deep.
    hi: खराब और गिरे हुए फल इकट्ठा करके गहरे गड्ढे में दबा दें।
    ta: சேதமான, உதிர்ந்த காய்களைச் சேகரித்து ஆழமாகப் புதையுங்கள்.
- code: clear_weeds
  text:
    en: Clear weeds and grass from the field and its bunds.
    hi: खेत और मेड़ से खरपतवार और घास साफ करें।
    ta: வயலிலும் வரப்பிலும் உள்ள களைகளையும் புல்லையும் அகற்றுங்கள்.
- code: spare_predators
  text:
    en: Avoid early or repeated broad sprays, which kill the spiders and ladybirds that eat this pest.
    hi: शुरू में या बार-बार तेज़ कीटनाशक न छिड़कें, इससे इस कीट को खाने वाले मित्र कीट मर जाते हैं।
    ta: தேவையின்றி அடிக்கடி மருந்து தெளிக்காதீர்கள்; இந்தப் பூச்சியைத் தின்னும் சிலந்திகளும் பொறிவண்டுகளும் அழிந்துவிடும்.
- code: wash_leaves
  text:
    en: Wash the underside of the leaves with a strong jet of water and keep the soil moist.
    hi: पत्तियों के नीचे पानी की तेज़ धार मारें और मिट्टी में नमी रखें।
    ta: இலையின் அடிப்பக்கம் தண்ணீரை வேகமாகப் பீய்ச்சி அடித்து, மண்ணில் ஈரம் காத்திடுங்கள்.
- code: summer_ploughing
  text:
    en: Plough deep in summer and destroy the old stubble.
    hi: गर्मी में गहरी जुताई करें और पुराने ठूंठ नष्ट करें।
    ta: கோடையில் ஆழமாக உழுது பழைய தாள்களை அழியுங்கள்.
- code: drain_paddy
  text:
    en: Drain the field for three or four days and stop urea.
    hi: तीन-चार दिन के लिए खेत का पानी निकाल दें और यूरिया रोक दें।
    ta: மூன்று, நான்கு நாட்கள் வயல் நீரை வடித்து, யூரியாவை நிறுத்துங்கள்.
- code: open_alleys
  text:
    en: Part the crop into alleys every two metres to let in air and light.
    hi: हवा और धूप के लिए हर दो मीटर पर फसल हटाकर गली बनाएं।
    ta: காற்றும் வெயிலும் பட இரண்டு மீட்டருக்கு ஒரு இடத்தில் பயிரை விலக்கிப் பட்டம் பிரியுங்கள்.
- code: drag_rope
  text:
    en: Before flowering, drag a rope over the crop to knock the larvae into the water.
    hi: फूल आने से पहले फसल पर रस्सी फेरें ताकि सुंडियां पानी में गिर जाएं।
    ta: பூக்கும் முன், பயிரின் மேல் கயிற்றை இழுத்துப் புழுக்களை நீரில் விழச் செய்யுங்கள்.
- code: flood_nursery
  text:
    en: Keep water standing, and submerge a nursery for a day to wash the insects off.
    hi: खेत में पानी खड़ा रखें और कीड़े हटाने के लिए नर्सरी को एक दिन पानी में डुबो दें।
    ta: வயலில் நீர் நிறுத்துங்கள்; நாற்றங்காலை ஒரு நாள் நீரில் மூழ்கடித்துப் பூச்சிகளை அகற்றுங்கள்.
- code: irrigate_against_pest
  text:
    en: Irrigate the field, because this pest does most harm in dry soil.
    hi: खेत में सिंचाई करें, क्योंकि यह कीट सूखी मिट्टी में ज़्यादा नुकसान करता है।
    ta: இந்தப் பூச்சி வறண்ட மண்ணில் அதிக சேதம் செய்யும், எனவே நீர் பாய்ச்சுங்கள்.
- code: rotted_manure
  text:
    en: Use only well-rotted manure, never fresh dung.
    hi: सिर्फ अच्छी सड़ी खाद डालें, कच्चा गोबर कभी नहीं।
    ta: நன்கு மக்கிய எருவை மட்டும் இடுங்கள்; பச்சைச் சாணம் வேண்டாம்.
- code: neem_cake
  text:
    en: Mix about 100 kg of neem cake an acre into the soil.
    hi: प्रति एकड़ करीब 100 किलो नीम की खली मिट्टी में मिलाएं।
    ta: ஏக்கருக்கு 100 கிலோ வேப்பம் புண்ணாக்கை மண்ணில் கலந்து விடுங்கள்.
- code: sand_in_whorl
  text:
    en: Crush the egg masses and drop a pinch of sand mixed with ash or lime into each damaged whorl.
    hi: अंडों के गुच्छे मसल दें और हर खराब पोंगे में राख या चूना मिली चुटकी भर रेत डालें।
    ta: முட்டைக் குவியல்களை நசுக்கி, சேதமான ஒவ்வொரு குருத்திலும் சாம்பல் அல்லது சுண்ணாம்பு கலந்த மணலைச் சிறிது இடுங்கள்.
- code: remove_rosette_flowers
  text:
    en: Pick off twisted flowers and damaged bolls, and do not extend the crop beyond its season.
    hi: फिरकी जैसे बंद फूल और खराब टिंडे तोड़कर नष्ट करें और फसल को समय से आगे न खींचें।
    ta: முறுக்கிய பூக்களையும் சேதமான காய்களையும் பறித்து அழியுங்கள்; பருவம் முடிந்த பின் பயிரை நீட்டிக்காதீர்கள்.
- code: fruit_fly_traps
  text:
    en: Hang about six fruit-fly lure traps an acre from fruit set.
    hi: फल लगते ही प्रति एकड़ करीब छह फल मक्खी ट्रैप टांगें।
    ta: பிஞ்சு பிடித்ததும் ஏக்கருக்கு ஆறு பழ ஈப் பொறி கட்டுங்கள்.
- code: band_trunks
  text:
    en: In December tie a smooth plastic band around each trunk and rake the soil beneath.
    hi: दिसंबर में हर तने पर चिकनी पॉलीथीन की पट्टी बांधें और नीचे की मिट्टी की गुड़ाई करें।
    ta: டிசம்பரில் அடிமரத்தைச் சுற்றி வழவழப்பான பாலித்தீன் பட்டை கட்டி, கீழே மண்ணைக் கிளறுங்கள்.
- code: hook_out_grubs
  text:
    en: Clean each hole with a wire, push in cotton soaked in neem oil and seal it with wet clay.
    hi: हर छेद को तार से साफ करें, उसमें नीम के तेल में भीगी रुई डालें और गीली मिट्टी से बंद कर दें।
    ta: ஒவ்வொரு துளையையும் கம்பியால் சுத்தம் செய்து, வேப்பெண்ணெயில் நனைத்த பஞ்சை வைத்து, களிமண்ணால் அடையுங்கள்.
- code: protect_palm_crown
  text:
    en: Hook out the beetles, and fill the three innermost leaf axils of each palm with 250 grams of neem cake mixed with as much sand.
    hi: भृंगों को तार के कांटे से निकालें और हर पेड़ की सबसे अंदर की तीन पत्तियों की जड़ में 250 ग्राम नीम की खली उतनी ही रेत में मिलाकर भरें।
    ta: வண்டுகளைக் கம்பிக் கொக்கியால் எடுத்துவிட்டு, மரத்துக்கு 250 கிராம் வேப்பம் புண்ணாக்கைச் சம அளவு மணலுடன் கலந்து உள் மூன்று மட்டை இடுக்குகளில் இடுங்கள்.
- code: avoid_wounds
  text:
    en: Avoid wounding the trunk, and cut and destroy palms that are past saving.
    hi: तने पर घाव न होने दें और जो पेड़ बच नहीं सकते उन्हें काटकर नष्ट करें।
    ta: மரத்தில் காயம் படாமல் பார்த்து, காப்பாற்ற முடியாத மரங்களை வெட்டி அழியுங்கள்.
- code: stem_traps
  text:
    en: Lay split pieces of banana stem as traps and destroy the weevils under them every few days.
    hi: केले के तने के चिरे टुकड़े ट्रैप की तरह रखें और उनके नीचे जमा घुन हर कुछ दिन में नष्ट करें।
    ta: பிளந்த வாழைத்தண்டுத் துண்டுகளைப் பொறியாக வைத்து, அடியில் சேரும் வண்டுகளை அடிக்கடி அழியுங்கள்.
- code: release_parasitoids
  text:
    en: Ask the agriculture office for the parasitoids of this pest, and avoid insecticides, which kill them.
    hi: कृषि विभाग से इस कीट के परजीवी मित्र कीट लें और कीटनाशक न छिड़कें, उससे वे मर जाते हैं।
    ta: இந்தப் பூச்சிக்கான ஒட்டுண்ணிகளை வேளாண் அலுவலகத்தில் வாங்கி விடுங்கள்; அவற்றைக் கொல்லும் பூச்சிக்கொல்லியைத் தவிருங்கள்.
- code: cover_tubers
  text:
    en: Earth up so that no tuber shows, and do not leave the harvest in the field overnight.
    hi: मिट्टी ऐसे चढ़ाएं कि कोई कंद खुला न रहे, और खुदे आलू रात भर खेत में न छोड़ें।
    ta: கிழங்கு வெளியே தெரியாமல் மண் அணைத்து, தோண்டிய கிழங்கை இரவில் வயலில் விடாதீர்கள்.
- code: rat_control
  text:
    en: Trim the bunds, dig out the burrows and set traps and owl perches together with your neighbours.
    hi: मेड़ पतली रखें, बिल खोदें और पड़ोसियों के साथ मिलकर चूहेदानी और उल्लू के बैठने की खूंटियां लगाएं।
    ta: வரப்பைச் சீவி, வளைகளை வெட்டி, அக்கம்பக்கத்தாருடன் சேர்ந்து எலிப்பொறியும் ஆந்தைத் தாங்கியும் வையுங்கள்.
- code: bait_safety
  text:
    en: Put bait only inside live burrows, away from children and animals, and bury dead rats.
    hi: ज़हरीला चारा सिर्फ चालू बिलों के अंदर, बच्चों और पशुओं से दूर रखें और मरे चूहे दबा दें।
    ta: விஷ உணவைக் குழந்தைகள், கால்நடைகளுக்கு எட்டாதபடி வளைக்குள் மட்டும் வைத்து, செத்த எலிகளைப் புதையுங்கள்.
- code: fence_field
  text:
    en: Put up a thorn, net or approved solar fence, never live mains wire, and report the damage to the forest office.
    hi: कांटों, जाली या मान्य सोलर बाड़ से खेत घेरें, बिजली का खुला तार कभी न लगाएं और नुकसान की सूचना वन विभाग को दें।
    ta: முள், வலை அல்லது அனுமதி பெற்ற சூரிய மின்வேலி அமைத்து, சேதத்தை வனத்துறையிடம் தெரிவியுங்கள்; நேரடி மின்கம்பி கூடவே கூடாது.
- code: scare_birds
  text:
    en: Tie shiny ribbon above the crop and guard it in the morning and evening.
    hi: फसल के ऊपर चमकीली पट्टी बांधें और सुबह-शाम रखवाली करें।
    ta: பயிருக்கு மேல் மினுக்கும் நாடா கட்டி, காலையிலும் மாலையிலும் காவல் இருங்கள்.
- code: report_locusts
  text:
    en: Report a swarm to the agriculture office at once, and plough the bunds to expose the eggs.
    hi: टिड्डी दल दिखे तो तुरंत कृषि विभाग को बताएं, और अंडे नष्ट करने के लिए मेड़ों की जुताई करें।
    ta: கூட்டமாக வந்தால் உடனே வேளாண் அலுவலகத்துக்குத் தெரிவித்து, முட்டைகளை அழிக்க வரப்புகளைக் கொத்துங்கள்.
- code: snail_traps
  text:
    en: Lay wet sacks in the evening and collect the snails from under them in the morning.
    hi: शाम को गीली बोरियां बिछाएं और सुबह उनके नीचे से घोंघे इकट्ठा करके नष्ट करें।
    ta: மாலையில் ஈரச் சாக்குகளைப் போட்டு, காலையில் அடியில் சேரும் நத்தைகளை அழியுங்கள்.
- code: palm_traps
  text:
    en: Hang one pheromone bucket trap for this pest for every two or three acres, at the edge of the garden, and empty it weekly.
    hi: बाग के किनारे हर दो-तीन एकड़ पर इस कीट का एक फेरोमोन बाल्टी ट्रैप लगाएं और उसे हर हफ्ते खाली करें।
    ta: தோப்பின் ஓரத்தில் இரண்டு மூன்று ஏக்கருக்கு ஒரு இனக்கவர்ச்சி வாளிப் பொறி வைத்து, வாரந்தோறும் வண்டுகளை அழியுங்கள்.
- code: flood_ant_nests
  text:
    en: Flood the nests, and look for the aphids or mealybugs whose honeydew draws the ants.
    hi: बिलों में पानी भरें और माहू या मिलीबग देखें, जिनके मीठे रस पर चींटियां आती हैं।
    ta: புற்றுகளில் நீர் பாய்ச்சுங்கள்; எறும்புகளை ஈர்க்கும் அசுவினி அல்லது மாவுப்பூச்சி உள்ளதா என்று பாருங்கள்.
- code: net_beetles
  text:
    en: Collect the beetles in the morning with a net or gloves, because they blister bare skin.
    hi: सुबह जाली या दस्ताने से भृंग पकड़कर नष्ट करें, क्योंकि नंगे हाथ छूने से फफोले पड़ते हैं।
    ta: வெறும் கையில் பட்டால் கொப்புளம் வரும் என்பதால், காலையில் வலை அல்லது கையுறையால் வண்டுகளைப் பிடித்து அழியுங்கள்.
- code: bag_fruit
  text:
    en: Cover the ripening fruit with paper or cloth bags, and catch the moths by torchlight after dusk.
    hi: पकते फलों को कागज़ या कपड़े की थैली से ढकें और शाम के बाद टॉर्च की रोशनी में पतंगे पकड़ें।
    ta: பழுக்கும் பழங்களைக் காகித அல்லது துணிப் பையால் மூடி, இருட்டியதும் விளக்கு வெளிச்சத்தில் அந்துப்பூச்சிகளைப் பிடியுங்கள்.
