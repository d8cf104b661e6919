# Spacing of trees, and the season and varieties of crops without a guide.
- kinds: [sow.spacing, sow.seed_rate]
  crops: [papaya]
  text:
    en: Plant papaya 1.8 metres apart each way, which takes about 1,250 plants an acre.
    hi: पपीते के पौधे दोनों ओर 1.8 मीटर की दूरी पर लगाएं; एक एकड़ में करीब 1,250 पौधे लगते हैं।
    ta: பப்பாளிக்கு இருபுறமும் 1.8 மீட்டர் இடைவெளி விடுங்கள்; ஏக்கருக்குச் சுமார் 1,250 கன்றுகள் தேவை.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.spacing, sow.seed_rate]
  crops: [guava]
  text:
    en: Plant guava 6 metres apart each way, which takes about 110 plants an acre.
    hi: अमरूद के पौधे दोनों ओर 6 मीटर की दूरी पर लगाएं; एक एकड़ में करीब 110 पौधे लगते हैं।
    ta: கொய்யாவுக்கு இருபுறமும் 6 மீட்டர் இடைவெளி விடுங்கள்; ஏக்கருக்குச் சுமார் 110 கன்றுகள் தேவை.
  sources: [tnau_horticulture]

- kinds: [sow.spacing, sow.seed_rate]
  crops: [pomegranate]
  text:
    en: Plant pomegranate 4 metres apart each way, which takes about 250 plants an acre.
    hi: अनार के पौधे दोनों ओर 4 मीटर की दूरी पर लगाएं; एक एकड़ में करीब 250 पौधे लगते हैं।
    ta: மாதுளைக்கு இருபுறமும் 4 மீட்டர் இடைவெளி விடுங்கள்; ஏக்கருக்குச் சுமார் 250 கன்றுகள் தேவை.
  sources: [model_written]

- kinds: [sow.spacing, sow.seed_rate]
  crops: [sapota]
  text:
    en: Plant sapota 8 metres apart each way, which takes about 63 plants an acre.
    hi: चीकू के पौधे दोनों ओर 8 मीटर की दूरी पर लगाएं; एक एकड़ में करीब 63 पौधे लगते हैं।
    ta: சப்போட்டாவுக்கு இருபுறமும் 8 மீட்டர் இடைவெளி விடுங்கள்; ஏக்கருக்குச் சுமார் 63 கன்றுகள் தேவை.
  sources: [tnau_horticulture]

- kinds: [sow.spacing, sow.seed_rate]
  crops: [amla]
  text:
    en: Plant amla 8 metres apart each way, which takes about 63 plants an acre.
    hi: आंवले के पौधे दोनों ओर 8 मीटर की दूरी पर लगाएं; एक एकड़ में करीब 63 पौधे लगते हैं।
    ta: நெல்லிக்கு இருபுறமும் 8 மீட்டர் இடைவெளி விடுங்கள்; ஏக்கருக்குச் சுமார் 63 கன்றுகள் தேவை.
  sources: [model_written]

- kinds: [sow.spacing, sow.seed_rate]
  crops: [ber]
  text:
    en: Plant ber 7 metres apart each way, which takes about 82 plants an acre.
    hi: बेर के पौधे दोनों ओर 7 मीटर की दूरी पर लगाएं; एक एकड़ में करीब 82 पौधे लगते हैं।
    ta: இலந்தைக்கு இருபுறமும் 7 மீட்டர் இடைவெளி விடுங்கள்; ஏக்கருக்குச் சுமார் 82 கன்றுகள் தேவை.
  sources: [tnau_horticulture]

- kinds: [sow.spacing, sow.seed_rate]
  crops: [litchi]
  text:
    en: Plant litchi 10 metres apart each way, which takes about 40 plants an acre.
    hi: लीची के पौधे दोनों ओर 10 मीटर की दूरी पर लगाएं; एक एकड़ में करीब 40 पौधे लगते हैं।
    ta: லிச்சிக்கு இருபுறமும் 10 மீட்டர் இடைவெளி விடுங்கள்; ஏக்கருக்குச் சுமார் 40 கன்றுகள் தேவை.
  sources: [model_written]

- kinds: [sow.spacing, sow.seed_rate]
  crops: [jackfruit]
  text:
    en: Plant jackfruit 8 metres apart each way, which takes about 63 plants an acre.
    hi: कटहल के पौधे दोनों ओर 8 मीटर की दूरी पर लगाएं; एक एकड़ में करीब 63 पौधे लगते हैं।
    ta: பலாவுக்கு இருபுறமும் 8 மீட்டர் இடைவெளி விடுங்கள்; ஏக்கருக்குச் சுமார் 63 கன்றுகள் தேவை.
  sources: [model_written]

- kinds: [sow.spacing, sow.seed_rate]
  crops: [cashew]
  text:
    en: Plant cashew 7 metres apart each way, which takes about 82 plants an acre.
    hi: काजू के पौधे दोनों ओर 7 मीटर की दूरी पर लगाएं; एक एकड़ में करीब 82 पौधे लगते हैं।
    ta: முந்திரிக்கு இருபுறமும் 7 மீட்டர் இடைவெளி விடுங்கள்; ஏக்கருக்குச் சுமார் 82 கன்றுகள் தேவை.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.spacing, sow.seed_rate]
  crops: [arecanut]
  text:
    en: Plant arecanut 2.7 metres apart each way, which takes about 550 plants an acre.
    hi: सुपारी के पौधे दोनों ओर 2.7 मीटर की दूरी पर लगाएं; एक एकड़ में करीब 550 पौधे लगते हैं।
    ta: பாக்குக்கு இருபுறமும் 2.7 மீட்டர் இடைவெளி விடுங்கள்; ஏக்கருக்குச் சுமார் 550 கன்றுகள் தேவை.
  sources: [model_written]

- kinds: [sow.spacing, sow.seed_rate]
  crops: [drumstick]
  text:
    en: Plant drumstick 2.5 metres apart each way, which takes about 650 plants an acre.
    hi: सहजन के पौधे दोनों ओर 2.5 मीटर की दूरी पर लगाएं; एक एकड़ में करीब 650 पौधे लगते हैं।
    ta: முருங்கைக்கு இருபுறமும் 2.5 மீட்டர் இடைவெளி விடுங்கள்; ஏக்கருக்குச் சுமார் 650 கன்றுகள் தேவை.
  sources: [tnau_horticulture]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [ash_gourd]
  text:
    en: Plant ash gourd from February to March or June to July. Good varieties are PAG 3, CO 1 and CO 2.
    hi: पेठे को लगाने का समय फरवरी से मार्च या जून से जुलाई है। अच्छी किस्में पीएजी 3, को 1 और को 2 हैं।
    ta: சாம்பல் பூசணிக்கு ஏற்ற பருவம் பிப்ரவரி முதல் மார்ச் வரை அல்லது ஜூன் முதல் ஜூலை வரை. பிஏஜி 3, கோ 1, கோ 2 நல்ல ரகங்கள்.
  sources: [pau_vegetables, tnau_horticulture]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [round_gourd]
  text:
    en: Plant tinda from February to March or June to July. Good varieties are Punjab Tinda 1 and Tinda 48.
    hi: टिंडे को लगाने का समय फरवरी से मार्च या जून से जुलाई है। अच्छी किस्में पंजाब टिंडा 1 और टिंडा 48 हैं।
    ta: டிண்டாவுக்கு ஏற்ற பருவம் பிப்ரவரி முதல் மார்ச் வரை அல்லது ஜூன் முதல் ஜூலை வரை. பஞ்சாப் டிண்டா 1, டிண்டா 48 நல்ல ரகங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [sponge_gourd]
  text:
    en: Plant sponge gourd from February to March or May to July. Good varieties are PSG 9 and Pusa Chikni.
    hi: गिलकी को लगाने का समय फरवरी से मार्च या मई से जुलाई है। अच्छी किस्में पीएसजी 9 और पूसा चिकनी हैं।
    ta: நுரைப்பீர்க்கனுக்கு ஏற்ற பருவம் பிப்ரவரி முதல் மார்ச் வரை அல்லது மே முதல் ஜூலை வரை. பிஎஸ்ஜி 9, பூசா சிக்னி நல்ல ரகங்கள்.
  sources: [pau_vegetables, model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [pointed_gourd]
  text:
    en: Plant pointed gourd from October to November. Good varieties are Swarna Rekha and Swarna Alaukik.
    hi: परवल को लगाने का समय अक्टूबर से नवंबर है। अच्छी किस्में स्वर्णा रेखा और स्वर्णा अलौकिक हैं।
    ta: கம்புப்புடலைக்கு ஏற்ற பருவம் அக்டோபர் முதல் நவம்பர் வரை. ஸ்வர்ணா ரேகா, ஸ்வர்ணா அலௌகிக் நல்ல ரகங்கள்.
  sources: [model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [turnip]
  text:
    en: Plant turnip from August to November. Good varieties are L 1 and Pusa Sweti.
    hi: शलजम को लगाने का समय अगस्त से नवंबर है। अच्छी किस्में एल 1 और पूसा स्वेती हैं।
    ta: டர்னிப்புக்கு ஏற்ற பருவம் ஆகஸ்ட் முதல் நவம்பர் வரை. எல் 1, பூசா ஸ்வேதி நல்ல ரகங்கள்.
  sources: [pau_vegetables, model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [broccoli]
  text:
    en: Plant broccoli from August to September. Good varieties are Palam Samridhi and Pusa KTS 1.
    hi: ब्रोकली को लगाने का समय अगस्त से सितंबर है। अच्छी किस्में पालम समृद्धि और पूसा केटीएस 1 हैं।
    ta: ப்ரோக்கோலிக்கு ஏற்ற பருவம் ஆகஸ்ட் முதல் செப்டம்பர் வரை. பாலம் சம்ரிதி, பூசா கேடிஎஸ் 1 நல்ல ரகங்கள்.
  sources: [pau_vegetables, model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [lablab]
  text:
    en: Plant bush lablab from July to August. Good varieties are Arka Jay, Arka Vijay and CO 14.
    hi: झाड़ीदार सेम को लगाने का समय जुलाई से अगस्त है। अच्छी किस्में अर्का जय, अर्का विजय और को 14 हैं।
    ta: செடி அவரைக்கு ஏற்ற பருவம் ஜூலை முதல் ஆகஸ்ட் வரை. அர்கா ஜெய், அர்கா விஜய், கோ 14 நல்ல ரகங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [lucerne]
  text:
    en: Plant lucerne from October to November. Good varieties are LL Composite 5, Anand 2 and RL 88.
    hi: रिजके को लगाने का समय अक्टूबर से नवंबर है। अच्छी किस्में एलएल कम्पोज़िट 5, आनंद 2 और आरएल 88 हैं।
    ta: குதிரைமசாலுக்கு ஏற்ற பருவம் அக்டோபர் முதல் நவம்பர் வரை. எல்எல் காம்போசிட் 5, ஆனந்த் 2, ஆர்எல் 88 நல்ல ரகங்கள்.
  sources: [pau_rabi, model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [oats]
  text:
    en: Plant fodder oats from October to November. Good varieties are Kent, OL 13 and OL 14.
    hi: चारे की जई को लगाने का समय अक्टूबर से नवंबर है। अच्छी किस्में केंट, ओएल 13 और ओएल 14 हैं।
    ta: தீவன ஓட்ஸுக்கு ஏற்ற பருவம் அக்டோபர் முதல் நவம்பர் வரை. கென்ட், ஓஎல் 13, ஓஎல் 14 நல்ல ரகங்கள்.
  sources: [pau_rabi, model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [napier]
  text:
    en: Plant napier grass from February to August. Good varieties are CO 4 and CO 5.
    hi: नेपियर घास को लगाने का समय फरवरी से अगस्त है। अच्छी किस्में को 4 और को 5 हैं।
    ta: கம்பு நேப்பியர் புல்லுக்கு ஏற்ற பருவம் பிப்ரவரி முதல் ஆகஸ்ட் வரை. கோ 4, கோ 5 நல்ல ரகங்கள்.
  sources: [tnau_agriculture, model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [isabgol]
  text:
    en: Plant isabgol from October to November. Good varieties are Gujarat Isabgol 2 and RI 89.
    hi: ईसबगोल को लगाने का समय अक्टूबर से नवंबर है। अच्छी किस्में गुजरात ईसबगोल 2 और आरआई 89 हैं।
    ta: இசப்கோலுக்கு ஏற்ற பருவம் அக்டோபர் முதல் நவம்பர் வரை. குஜராத் இசப்கோல் 2, ஆர்ஐ 89 நல்ல ரகங்கள்.
  sources: [model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [taramira]
  text:
    en: Plant taramira from September to October. Good varieties are RTM 314 and T 27.
    hi: तारामीरा को लगाने का समय सितंबर से अक्टूबर है। अच्छी किस्में आरटीएम 314 और टी 27 हैं।
    ta: தாராமீராவுக்கு ஏற்ற பருவம் செப்டம்பர் முதல் அக்டோபர் வரை. ஆர்டிஎம் 314, டி 27 நல்ல ரகங்கள்.
  sources: [model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [ajwain]
  text:
    en: Plant ajwain from August to October. Good varieties are Ajmer Ajwain 1 and Gujarat Ajwain 1.
    hi: अजवाइन को लगाने का समय अगस्त से अक्टूबर है। अच्छी किस्में अजमेर अजवाइन 1 और गुजरात अजवाइन 1 हैं।
    ta: ஓமத்துக்கு ஏற்ற பருவம் ஆகஸ்ட் முதல் அக்டோபர் வரை. அஜ்மீர் அஜ்வைன் 1, குஜராத் அஜ்வைன் 1 நல்ல ரகங்கள்.
  sources: [model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [jute]
  text:
    en: Plant jute from March to April. Good varieties are JRO 204 and JRO 524.
    hi: जूट को लगाने का समय मार्च से अप्रैल है। अच्छी किस्में जेआरओ 204 और जेआरओ 524 हैं।
    ta: சணலுக்கு ஏற்ற பருவம் மார்ச் முதல் ஏப்ரல் வரை. ஜேஆர்ஓ 204, ஜேஆர்ஓ 524 நல்ல ரகங்கள்.
  sources: [model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [ashwagandha]
  text:
    en: Plant ashwagandha from August to September. Good varieties are Jawahar 20, Jawahar 134 and Poshita.
    hi: अश्वगंधा को लगाने का समय अगस्त से सितंबर है। अच्छी किस्में जवाहर 20, जवाहर 134 और पोषिता हैं।
    ta: அஸ்வகந்தாவுக்கு ஏற்ற பருவம் ஆகஸ்ட் முதல் செப்டம்பர் வரை. ஜவஹர் 20, ஜவஹர் 134, போஷிதா நல்ல ரகங்கள்.
  sources: [model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [yam]
  text:
    en: Plant elephant foot yam from March to May. Good varieties are Gajendra and Sree Padma.
    hi: जिमीकंद को लगाने का समय मार्च से मई है। अच्छी किस्में गजेंद्र और श्री पद्मा हैं।
    ta: சேனைக்கிழங்குக்கு ஏற்ற பருவம் மார்ச் முதல் மே வரை. கஜேந்திரா, ஸ்ரீ பத்மா நல்ல ரகங்கள்.
  sources: [model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [tuberose]
  text:
    en: Plant tuberose from March to July. Good varieties are Prajwal, Shringar and Phule Rajani.
    hi: रजनीगंधा को लगाने का समय मार्च से जुलाई है। अच्छी किस्में प्रज्वल, श्रृंगार और फुले रजनी हैं।
    ta: சம்பங்கிக்கு ஏற்ற பருவம் மார்ச் முதல் ஜூலை வரை. பிரஜ்வல், சிருங்கார், புலே ரஜனி நல்ல ரகங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [strawberry]
  text:
    en: Plant strawberry from September to October. Good varieties are Chandler, Camarosa and Winter Dawn.
    hi: स्ट्रॉबेरी को लगाने का समय सितंबर से अक्टूबर है। अच्छी किस्में चैंडलर, कैमारोसा और विंटर डॉन हैं।
    ta: ஸ்ட்ராபெர்ரிக்கு ஏற்ற பருவம் செப்டம்பர் முதல் அக்டோபர் வரை. சாண்ட்லர், கேமரோசா, வின்டர் டான் நல்ல ரகங்கள்.
  sources: [model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [jackfruit]
  text:
    en: Plant jackfruit from June to September. Good varieties are PLR 1, PLR 2 and Singapore.
    hi: कटहल को लगाने का समय जून से सितंबर है। अच्छी किस्में पालूर 1, पालूर 2 और सिंगापुर हैं।
    ta: பலாவுக்கு ஏற்ற பருவம் ஜூன் முதல் செப்டம்பர் வரை. பாலூர் 1, பாலூர் 2, சிங்கப்பூர் நல்ல ரகங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [cashew]
  text:
    en: Plant cashew from June to December. Good varieties are VRI 3 and VRI 4.
    hi: काजू को लगाने का समय जून से दिसंबर है। अच्छी किस्में वीआरआई 3 और वीआरआई 4 हैं।
    ta: முந்திரிக்கு ஏற்ற பருவம் ஜூன் முதல் டிசம்பர் வரை. விஆர்ஐ 3, விஆர்ஐ 4 நல்ல ரகங்கள்.
  sources: [tnau_horticulture]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [arecanut]
  text:
    en: Plant arecanut from June to December. Good varieties are Mangala, Sumangala and Mohitnagar.
    hi: सुपारी को लगाने का समय जून से दिसंबर है। अच्छी किस्में मंगला, सुमंगला और मोहितनगर हैं।
    ta: பாக்குக்கு ஏற்ற பருவம் ஜூன் முதல் டிசம்பர் வரை. மங்களா, சுமங்களா, மோஹித்நகர் நல்ல ரகங்கள்.
  sources: [tnau_horticulture]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [apple]
  text:
    en: Plant apple from December to February. Good varieties are Royal Delicious, Gala and Golden Delicious. They need the cold winters of the hills.
    hi: सेब को लगाने का समय दिसंबर से फरवरी है। अच्छी किस्में रॉयल डिलीशियस, गाला और गोल्डन डिलीशियस हैं। इन्हें पहाड़ों की ठंडी सर्दी चाहिए।
    ta: ஆப்பிளுக்கு ஏற்ற பருவம் டிசம்பர் முதல் பிப்ரவரி வரை. ராயல் டெலிஷியஸ், காலா, கோல்டன் டெலிஷியஸ் நல்ல ரகங்கள். இவற்றுக்கு மலைப்பகுதியின் கடுங்குளிர் தேவை.
  sources: [model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [tamarind]
  text:
    en: Plant tamarind from June to September. Good varieties are PKM 1 and Urigam.
    hi: इमली को लगाने का समय जून से सितंबर है। अच्छी किस्में पीकेएम 1 और उरीगम हैं।
    ta: புளிக்கு ஏற்ற பருவம் ஜூன் முதல் செப்டம்பர் வரை. பிகேஎம் 1, உரிகம் நல்ல ரகங்கள்.
  sources: [model_written]

- kinds: [sow.time, sow.variety, sow.guide]
  crops: [black_pepper]
  text:
    en: Plant black pepper from June to July. Good varieties are Panniyur 1 and Karimunda.
    hi: काली मिर्च को लगाने का समय जून से जुलाई है। अच्छी किस्में पन्नियूर 1 और करीमुंडा हैं।
    ta: மிளகுக்கு ஏற்ற பருவம் ஜூன் முதல் ஜூலை வரை. பன்னியூர் 1, கரிமுண்டா நல்ல ரகங்கள்.
  sources: [model_written]
